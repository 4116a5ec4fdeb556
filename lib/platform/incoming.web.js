import {sourceOfFile} from './file-source.web';

export const acceptsDrops = true;

const byName = (a, b) =>
  a.name.localeCompare(b.name, undefined, {numeric: true});

// A reader hands over a folder a part at a time, then an empty list.
async function childrenOf(reader, found = []) {
  const part = await new Promise((resolve, reject) => {
    reader.readEntries(resolve, reject);
  });
  found.push(...part);
  return part.length > 0 ? childrenOf(reader, found) : found;
}

async function sourcesIn(entry, folders) {
  try {
    if (entry.isFile) {
      const blob = await new Promise((resolve, reject) => {
        entry.file(resolve, reject);
      });
      return [sourceOfFile(blob, {folders})];
    }
    const children = (await childrenOf(entry.createReader())).sort(byName);
    const inside = [...folders, entry.name];
    return (
      await Promise.all(children.map((child) => sourcesIn(child, inside)))
    ).flat();
  } catch {
    // It is listed with the skipped files, and the rest go on.
    return [{name: entry.name, unreadable: true, folders}];
  }
}

// A picture from another tab comes with its markup. A parsed document loads nothing.
function addressIn(transfer) {
  const markup = new DOMParser().parseFromString(
    transfer.getData('text/html'),
    'text/html',
  );
  const address =
    markup.querySelector('img')?.getAttribute('src') ?? transfer.getData('URL');
  return /^https?:/i.test(address) ? address : undefined;
}

// The items are only readable during the event, so nothing is awaited first.
async function sourcesOf(transfer) {
  const sourceUrl = addressIn(transfer);
  const found = [...transfer.items]
    .filter(({kind}) => kind === 'file')
    .map((item) => {
      const entry = item.webkitGetAsEntry();
      return entry?.isDirectory
        ? sourcesIn(entry, [])
        : [sourceOfFile(item.getAsFile(), {folders: [], sourceUrl})];
    });
  return (await Promise.all(found)).flat();
}

const holdsFiles = (transfer) => transfer?.types.includes('Files');

/**
 * Reports files and folders dropped on the window, or pasted outside a text
 * field, as sources, with a drop's point.
 * Returns a function that stops listening.
 */
export function listenForFiles({onFiles, onHover}) {
  let depth = 0;
  // Dragging one of the page's own pictures also carries a file.
  let startedInside = false;

  const setDepth = (value) => {
    depth = Math.max(0, value);
    onHover(depth > 0);
  };
  const fromOutside = (handle) => (event) => {
    if (startedInside || !holdsFiles(event.dataTransfer)) return;
    event.preventDefault();
    handle(event.dataTransfer, {x: event.clientX, y: event.clientY});
  };

  const listeners = {
    dragstart: (event) => {
      startedInside = !event.defaultPrevented;
    },
    dragend: () => {
      startedInside = false;
    },
    dragenter: fromOutside(() => setDepth(depth + 1)),
    dragleave: fromOutside(() => setDepth(depth - 1)),
    dragover: fromOutside((transfer) => {
      transfer.dropEffect = 'copy';
    }),
    drop: fromOutside((transfer, point) => {
      setDepth(0);
      sourcesOf(transfer).then((sources) => onFiles(sources, point));
    }),
    paste: (event) => {
      const typing = event.target.closest?.('input, textarea');
      if (typing || !holdsFiles(event.clipboardData)) return;
      event.preventDefault();
      sourcesOf(event.clipboardData).then(onFiles);
    },
  };

  const listening = new AbortController();
  Object.entries(listeners).forEach(([type, listener]) =>
    window.addEventListener(type, listener, {signal: listening.signal}),
  );
  return () => listening.abort();
}
