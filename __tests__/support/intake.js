import {createHash} from 'node:crypto';
import {device} from '@dr.pogodin/react-native-fs';

import {ImageDecoder, MediaError} from '../../lib/media';
import {libraryFolder, readBytes} from '../../lib/platform/files';
import {openEmptyLibrary} from './library';

/** A file for `inspectByText`, whose first word is its format. */
export const fileOf = (name, text = `jpeg ${name}`) => ({
  name,
  size: Buffer.byteLength(text),
  bytes: Buffer.from(text),
});

/** Takes the place of the engine, which needs a WebView and has its own tests. */
export async function inspectByText(path) {
  const bytes = Buffer.from(await readBytes(path));
  const [format] = bytes.toString().split(' ');
  if (['unreadable', 'unsupported'].includes(format)) {
    throw new MediaError(format);
  }
  return {
    kind: format === 'mov' ? 'video' : 'image',
    format,
    bytes: bytes.length,
    contentHash: createHash('sha256').update(bytes).digest('hex'),
    width: 4,
    height: 3,
  };
}

export async function resetPhone() {
  device.reset();
  await openEmptyLibrary();
  jest.spyOn(ImageDecoder, 'inspect').mockImplementation(inspectByText);
}

/** Makes the engine wait at one file. `reached` resolves when it is there. */
export function holdAt(heldName) {
  const hold = {};
  hold.reached = new Promise((arrive) => {
    ImageDecoder.inspect.mockImplementation(async (path, {name}, {signal}) => {
      if (name === heldName) {
        await new Promise((resolve, reject) => {
          hold.release = resolve;
          signal?.addEventListener('abort', () =>
            reject(new MediaError('cancelled')),
          );
          arrive();
        });
      }
      return inspectByText(path);
    });
  });
  return hold;
}

export const storedFiles = () => device.filesIn(libraryFolder);

export const textAt = async (path) =>
  Buffer.from(await readBytes(path)).toString();
