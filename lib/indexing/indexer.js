import {announceIndexProgress, listAllUnreadForIndexing, onChange} from '../db';
import {subscribeToLinkStatus} from '../intake';
import {onResume} from '../platform/resume';
import {readFile} from './read-file';
import {stayRunning} from './stay-running';

const ANNOUNCE_MS = 3000;

/** Tries each unread file once. Resolves to whether any of them failed. */
async function readAll({idle, notification, signal}) {
  let letGo;
  let failed = false;
  let announcedAt = Date.now();
  const onStart = () => {
    letGo ??= stayRunning(notification);
  };
  try {
    let files = await listAllUnreadForIndexing();
    while (files.length > 0) {
      await idle.wait(signal);
      if (signal.aborted) break;
      const file = files.shift();
      const outcome = await readFile(file, signal, onStart);
      failed ||= outcome === 'failed';
      if (letGo && Date.now() - announcedAt >= ANNOUNCE_MS) {
        announcedAt = Date.now();
        await announceIndexProgress();
      }
      if (files.length === 0) files = await listAllUnreadForIndexing(file);
    }
  } finally {
    if (letGo) {
      letGo();
      await announceIndexProgress();
    }
  }
  return failed;
}

/**
 * Reads files for search, one at a time, until `signal` is aborted. All that it
 * knows is in the database, so the next run carries on where this one stops.
 */
export function runIndexer(options) {
  const {idle, signal} = options;
  let wanted = false;
  let working = false;

  async function wake() {
    idle.reset();
    wanted = true;
    if (working) return;
    working = true;
    while (wanted) {
      await idle.wait(signal);
      if (signal.aborted) return;
      wanted = false;
      // If the database fails, the files wait for the next change or start.
      if (await readAll(options).catch(() => false)) wake();
    }
    working = false;
  }

  const stops = [
    onChange(['library'], wake),
    onResume(wake),
    subscribeToLinkStatus(wake),
  ];
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  wake();
}
