// What the progress sheet shows. It lives outside React, since an import
// outlasts the menu that starts it.
import i18next from 'i18next';

import {createObservable} from '../basics/observable';
import {importFiles, withoutSystemFiles} from '../intake';
import {forgetOnLock} from '../state/lock';
import {recordImport} from '../state/reporting';

// The sheet shares its thread with the grid, so it is not drawn for each file.
const REDRAW_MS = 400;

const shown = createObservable({snapshot: null, counts: null});
const starts = createObservable(0);
let session = null;
let redraw = null;

const countsOf = ({done, total, startedAt}) => ({
  done,
  total: Math.max(total, done),
  elapsedMs: Date.now() - startedAt,
});

function publish() {
  clearTimeout(redraw);
  redraw = null;
  const counts = session ? countsOf(session) : shown.get().counts;
  const snapshot = session && {
    running: session.batches.length > 0,
    cancelled: session.controller.signal.aborted,
    ...counts,
    added: session.added,
    skipped: session.namesConcealed
      ? session.skipped.map((file) => ({
          ...file,
          name: i18next.t('import:concealedName'),
        }))
      : session.skipped,
    skippedCount: session.skipped.length,
  };
  shown.set({snapshot, counts});
}

// Mostly only the counts have changed, and then only the bar is drawn again.
function tick() {
  const {snapshot} = shown.get();
  if (session.skipped.length !== snapshot.skippedCount) {
    publish();
    return;
  }
  redraw = null;
  shown.set({snapshot, counts: countsOf(session)});
}

function onProgress({skipped}) {
  session.done += 1;
  if (skipped) session.skipped.push(skipped);
  redraw ??= setTimeout(tick, REDRAW_MS);
}

async function runBatches() {
  while (session.batches.length > 0) {
    const {sources, folderId, signal, resolve} = session.batches[0];
    const skippedBefore = [...session.skipped];
    const result = await importFiles(sources, {folderId, signal, onProgress});
    session.added = [...session.added, ...result.added];
    session.skipped = [...skippedBefore, ...result.skipped];
    session.batches.shift();
    recordImport(result);
    resolve(result);
    publish();
  }
}

/** Starts an import, or adds to the one that is running. Resolves as `importFiles` does. */
export function startImport(sources, folderId) {
  const joining = session?.batches.length > 0;
  if (!joining) {
    session = {
      batches: [],
      done: 0,
      total: 0,
      added: [],
      skipped: [],
      startedAt: Date.now(),
    };
  }
  // Files that arrive after Cancel are still wanted.
  if (!joining || session.controller.signal.aborted) {
    session.controller = new AbortController();
    session.total = session.done;
  }
  session.total += withoutSystemFiles(sources).length;
  const {signal} = session.controller;
  const finished = new Promise((resolve) => {
    session.batches.push({sources, folderId, signal, resolve});
  });
  publish();
  starts.set(starts.get() + 1);
  if (!joining) runBatches();
  return finished;
}

export function cancelImport() {
  session.controller.abort();
  publish();
}

/** Closes the sheet of a finished import. */
export function dismissImport() {
  if (session?.batches.length === 0) session = null;
  publish();
}

// Its files may be going into a locked folder.
forgetOnLock(() => {
  if (session) session.namesConcealed = true;
  dismissImport();
});

export const getImport = () => shown.get().snapshot;

export const getImportCounts = () => shown.get().counts;

export const subscribeToImport = shown.subscribe;

export const onImportStart = starts.subscribe;
