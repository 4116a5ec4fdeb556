import {disk} from 'react-native-quick-sqlite';

import {
  addReferences,
  listReferences,
  newId,
  openLibrary,
  setLockState,
} from '../../lib/db';

export async function openEmptyLibrary() {
  disk.wipe();
  await openLibrary();
  await setLockState('off');
}

export function referenceFacts(fileName, facts = {}) {
  const id = newId();
  return {
    id,
    kind: 'image',
    storage: 'copied',
    uri: `originals/${id}`,
    contentHash: id,
    fileName,
    format: 'jpeg',
    width: 400,
    height: 300,
    bytes: 1000,
    ...facts,
  };
}

/** Adds a row with no file behind it, and resolves to its id. */
export async function addReference(fileName, facts) {
  const reference = referenceFacts(fileName, facts);
  await addReferences([reference]);
  return reference.id;
}

export const namesIn = async (view) =>
  (await listReferences(view)).map(({fileName}) => fileName);
