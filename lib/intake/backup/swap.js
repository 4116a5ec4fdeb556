// A restore unpacks into restore/<number>, beside the library. One marker then
// makes that generation the current one, and the rest can be repeated after a
// kill: until the marker the folder is thrown away, and after it, moved in.
import {eraseDatabase} from '../../db';
import {exists, move, namesIn, remove, writeBytes} from '../../platform/files';
import {
  beginGeneration,
  currentGeneration,
  databaseName,
} from '../../platform/generations';
import {discardUnusedPictures} from '../stray-files';

const RESTORE = 'restore';
const ORIGINALS = 'originals';

export const folderOf = (number) => `${RESTORE}/${number}`;

// There for as long as the previous library has still to be removed.
const removalNote = (number) => `${folderOf(number)}/remove-previous`;

/** The point of no return. The database then has to be opened again. */
export async function swapIn({number, locked, keepPrevious}) {
  if (!keepPrevious) await writeBytes(removalNote(number), new Uint8Array(1));
  await beginGeneration({number, locked});
}

async function moveIn(number) {
  if (await exists(removalNote(number))) {
    await eraseDatabase(databaseName(number - 1));
    await remove(ORIGINALS);
    await remove(removalNote(number));
  }
  const unpacked = folderOf(number);
  for (const group of await namesIn(`${unpacked}/${ORIGINALS}`)) {
    const folder = `${ORIGINALS}/${group}`;
    for (const name of await namesIn(`${unpacked}/${folder}`))
      await move(`${unpacked}/${folder}/${name}`, `${folder}/${name}`);
  }
  await discardUnusedPictures();
}

/** Throws away a restore that has not been swapped in. */
export async function discardUnswapped() {
  const next = (await currentGeneration()).number + 1;
  await eraseDatabase(databaseName(next));
  await remove(folderOf(next));
}

/**
 * Finishes a restore that was swapped in, and removes one that was not. Call it
 * when the database has opened. Resolves to the generation that is in use.
 */
export async function settleRestore() {
  const [generation, started] = await Promise.all([
    currentGeneration(),
    namesIn(RESTORE),
  ]);
  if (started.includes(`${generation.number}`)) await moveIn(generation.number);
  if (started.length > 0) {
    await discardUnswapped();
    await remove(RESTORE);
  }
  return generation;
}
