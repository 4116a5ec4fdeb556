import {expectFiles, newId} from '../db';
import {ImageDecoder, MediaError} from '../media';
import {copyToJournalled, move, warmUpCopying} from '../platform/files';
import {takeLinked} from './links/take-linked';
import {screen} from './screening';
import {mayHaveSideFiles, takeSideFiles} from './side-files';

const FORMAT_OF_EXTENSION = {jpg: 'jpeg', tif: 'tiff'};

// Files that come together share a folder, since making one costs as much as a file.
const FILES_A_FOLDER = 256;
let planned = 0;
let folder;

function stemOf(id) {
  if (planned++ % FILES_A_FOLDER === 0) folder = id.slice(-2);
  return `originals/${folder}/${id}`;
}

/** Starts what an import needs, while the user is still choosing files. */
export function warmUpImport() {
  warmUpCopying();
  ImageDecoder.warmUp();
}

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
  const stem = stemOf(id);
  return {id, source, stem, strays: [`${stem}.${guessFormat(source.name)}`]};
}

/**
 * Copies and inspects an item, and resolves to the fields of its row. A model
 * `find`s its side files among the other sources, and adds them to `claimed`.
 */
export async function takeIn(item, {find, claimed, signal}) {
  const {id, source, stem, strays} = item;
  if (source.link)
    return {...(await takeLinked(source, {find, claimed, signal})), id};
  const [copy] = strays;
  await screen(source);
  const content = await copyToJournalled(source, copy);
  if (signal?.aborted) throw new MediaError('cancelled');
  const {sideFiles, used = []} = mayHaveSideFiles(source)
    ? await takeSideFiles(item, copy, {find, signal})
    : {};
  const facts = await ImageDecoder.inspect(
    copy,
    {name: source.name, sideFiles, content},
    {signal},
  );
  if (source.onlyKind && facts.kind !== source.onlyKind)
    throw new MediaError('unsupported');

  // iOS plays a video only under the right extension.
  const uri = `${stem}.${facts.format}`;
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
    sourceUrl: source.sourceUrl,
    fileName: source.unnamed ? `${source.name}.${facts.format}` : source.name,
  };
}
