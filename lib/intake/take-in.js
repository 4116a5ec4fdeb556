import {expectFiles, newId} from '../db';
import {ImageDecoder, MediaError} from '../media';
import {copyIn, move} from '../platform/files';
import {screen} from './screening';

const FORMAT_OF_EXTENSION = {jpg: 'jpeg', tif: 'tiff'};

const pathOf = (id, format) => `originals/${id.slice(-2)}/${id}.${format}`;

// A right guess saves a rename once the bytes have told the format.
function guessFormat(name) {
  const extension = /\.([a-z\d]{1,4})$/.exec(name.toLowerCase())?.[1] ?? 'bin';
  return FORMAT_OF_EXTENSION[extension] ?? extension;
}

/**
 * One source's way into the library. `strays` holds its journalled paths that
 * no row has claimed, starting with the one that it is copied to.
 */
export function planItem(source) {
  const id = newId();
  return {id, source, strays: [pathOf(id, guessFormat(source.name))]};
}

/** Copies and inspects an item, and resolves to the fields of its row. */
export async function takeIn({id, source, strays}, signal) {
  const [copy] = strays;
  await screen(source);
  await copyIn(source, copy);
  if (signal?.aborted) throw new MediaError('cancelled');
  const facts = await ImageDecoder.inspect(copy, {name: source.name}, {signal});

  // iOS plays a video only under the right extension.
  const uri = pathOf(id, facts.format);
  if (uri !== copy) {
    strays.push(uri);
    await expectFiles([uri]);
    await move(copy, uri);
  }
  return {
    ...facts,
    id,
    uri,
    storage: 'copied',
    fileName: source.unnamed ? `${source.name}.${facts.format}` : source.name,
  };
}
