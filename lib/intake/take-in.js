import {expectFiles, newId} from '../db';
import {ImageDecoder, MediaError} from '../media';
import {copyIn, move} from '../platform/files';
import {takeLinked} from './links/take-linked';
import {screen} from './screening';
import {mayHaveSideFiles, takeSideFiles} from './side-files';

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
  if (source.link) return {id, source, strays: []};
  return {id, source, strays: [pathOf(id, guessFormat(source.name))]};
}

/**
 * Copies and inspects an item, and resolves to the fields of its row. A model
 * `find`s its side files among the other sources, and adds them to `claimed`.
 */
export async function takeIn(item, {find, claimed, signal}) {
  const {id, source, strays} = item;
  if (source.link)
    return {...(await takeLinked(source, {find, claimed, signal})), id};
  const [copy] = strays;
  await screen(source);
  await copyIn(source, copy);
  if (signal?.aborted) throw new MediaError('cancelled');
  const {sideFiles, used = []} = mayHaveSideFiles(source)
    ? await takeSideFiles(item, copy, {find, signal})
    : {};
  const facts = await ImageDecoder.inspect(
    copy,
    {name: source.name, sideFiles},
    {signal},
  );

  // iOS plays a video only under the right extension.
  const uri = pathOf(id, facts.format);
  if (uri !== copy) {
    strays.push(uri);
    await expectFiles([uri]);
    await move(copy, uri);
  }
  used.forEach((side) => claimed.add(side));
  return {
    ...facts,
    sideFiles,
    id,
    uri,
    storage: 'copied',
    fileName: source.unnamed ? `${source.name}.${facts.format}` : source.name,
  };
}
