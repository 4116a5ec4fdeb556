// Native code leaves each shared file as a folder `<time>-<index>` that holds
// `name` and `data`, and ends in `.part` until it is whole. "Open in" on iOS
// leaves plain files. Neither goes before its row is saved.
import {padNumbers} from '../basics/digits';
import {createTurns} from '../basics/turns';
import {
  entriesIn,
  inboxFolders,
  onPossibleShare,
  readText,
  removeEntry,
} from '../platform/inbox';
import {mayPass} from './causes';

const RECHECK_MS = 1000;
// A copy that has stood still for this long was cut off.
const ABANDONED_MS = 10 * 60 * 1000;

const shareOf = ({name}) => parseInt(name, 10);
const isPart = ({isFolder, name}) => isFolder && name.endsWith('.part');
const sortKey = ({name}) => padNumbers(name);

const discard = ({path}) => removeEntry(path).catch(() => {});

/** The shares whose files are still being copied. A model needs all of its own. */
async function arrivingShares(entries) {
  const arriving = new Set();
  for (const part of entries.filter(isPart)) {
    const inside = await entriesIn(part.path);
    const times = [part, ...inside].map(({modified}) => modified);
    if (Date.now() - Math.max(...times) < ABANDONED_MS) {
      arriving.add(shareOf(part));
    }
  }
  return arriving;
}

async function describe(entry, unnamedAs) {
  if (!entry.isFolder) {
    return {name: entry.name, size: entry.size, uri: entry.path};
  }
  const inside = await entriesIn(entry.path);
  const find = (wanted) => inside.find(({name}) => name === wanted);
  const name = find('name') && (await readText(find('name').path));
  const data = !isPart(entry) && find('data');
  return {
    ...(name ? {name} : {name: unnamedAs, unnamed: true}),
    ...(data ? {size: data.size, uri: data.path} : {unreadable: true}),
  };
}

/**
 * Hands what other apps have shared to `take(sources)`, now and at each return
 * to the app. `take` resolves as `importFiles` does. Returns a function that stops.
 * Watchers that follow each other share `inWork`, the paths being imported.
 */
export function watchInbox(take, unnamedAs, inWork = new Set()) {
  const postponed = new Set();
  const takeTurn = createTurns();
  let timer;
  let stopped = false;

  // In turn, so that a listing never holds an entry that has left since.
  function inTurn(job) {
    takeTurn(job).catch(() => {});
  }

  async function hand(entries, sources) {
    const {skipped} = await take(sources);
    const keep = skipped.some(mayPass);
    inTurn(async () => {
      for (const entry of entries) {
        if (keep) postponed.add(entry.path);
        else await discard(entry);
        inWork.delete(entry.path);
      }
    });
  }

  async function look() {
    const listed = await Promise.all((await inboxFolders()).map(entriesIn));
    const fresh = listed
      .flat()
      .filter(({path}) => !inWork.has(path) && !postponed.has(path))
      .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
    const arriving = await arrivingShares(fresh);
    const ready = fresh.filter((entry) => !arriving.has(shareOf(entry)));
    const sources = [];
    for (const entry of ready) {
      sources.push({
        ...(await describe(entry, unnamedAs)),
        // At once, or a kill later in the batch would bring it in twice.
        onImported: () => discard(entry),
      });
    }
    if (stopped) return;
    ready.forEach(({path}) => inWork.add(path));
    if (ready.length > 0) hand(ready, sources);
    clearTimeout(timer);
    if (arriving.size > 0) timer = setTimeout(() => inTurn(look), RECHECK_MS);
  }

  const lookAgain = () =>
    inTurn(() => {
      postponed.clear();
      return look();
    });
  const stopListening = onPossibleShare(lookAgain);
  lookAgain();
  return () => {
    stopped = true;
    clearTimeout(timer);
    stopListening();
  };
}
