import {addReadAttempts, saveExtractedText} from '../db';
import {ImageDecoder} from '../media';
import {readBytes} from '../platform/files';

const isOutOfReach = async ({storage, uri}) =>
  storage === 'linked' &&
  readBytes(uri, 0, 1).then(
    () => false,
    () => true,
  );

/**
 * Reads one file for search, and resolves to 'read', 'failed' or 'waiting'.
 * `onStart` is called if the file is there to be read.
 */
export async function readFile(file, signal, onStart) {
  const {uri, format, contentHash} = file;
  if (await isOutOfReach(file)) return 'waiting';
  onStart();
  // Counted first, so that a file that ends the whole app runs out of tries too.
  await addReadAttempts(file, 1);
  let text;
  try {
    const name = `file.${format}`;
    text = await ImageDecoder.readText(uri, {name, contentHash, signal});
  } catch (error) {
    if (!signal.aborted && !(await isOutOfReach(file))) return 'failed';
    await addReadAttempts(file, -1);
    return 'waiting';
  }
  await saveExtractedText(file, text).catch(async (error) => {
    // A full disk is not this file's fault.
    await addReadAttempts(file, -1);
    throw error;
  });
  return 'read';
}
