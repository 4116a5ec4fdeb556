// What the progress sheet shows. It lives outside React, since an import
// outlasts the menu that starts it.
import i18next from 'i18next';

import {importFiles, withoutSystemFiles} from '../intake';
import {forgetOnLock} from '../state/lock';
import {recordImport} from '../state/reporting';

// The sheet shares its thread with the grid, so it is not drawn for each file.
const REDRAW_MS = 200;

const listeners = new Set();
const startListeners = new Set();
let session = null;
let snapshot = null;
let counts = null;
let redraw = null;

const countsOf = ({done, total, startedAt}) => ({
  done,
  total: Math.max(total, done),
  elapsedMs: Date.now() - startedAt,
});

function publish() {
  clearTimeout(redraw);
  redraw = null;
  counts = session ? countsOf(session) : counts;
  snapshot = session && {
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
  listeners.forEach((listener) => listener());
}

// Mostly only the counts have changed, and then only the bar is drawn again.
function tick() {
  if (session.skipped.length !== snapshot.skippedCount) {
    publish();
    return;
  }
  redraw = null;
  counts = countsOf(session);
  listeners.forEach((listener) => listener());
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
  startListeners.forEach((listener) => listener());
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

export const getImport = () => snapshot;

export const getImportCounts = () => counts;

export function subscribeToImport(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function onImportStart(listener) {
  startListeners.add(listener);
  return () => startListeners.delete(listener);
}
