import {expectFiles} from '../db';
import {ImageDecoder, MAX_BYTES, MediaError} from '../media';
import {copyIn} from '../platform/files';

const MAY_HAVE_SIDE_FILES = /\.(obj|gltf|glb|fbx|dae|3ds|ply)$/i;

export const mayHaveSideFiles = ({name}) => MAY_HAVE_SIDE_FILES.test(name);

function checkTotalSize(sources) {
  const max = MAX_BYTES.model3d;
  const bytes = sources.reduce((sum, {size = 0}) => sum + size, 0);
  if (bytes > max) {
    throw new MediaError('too-large', {limit: 'bytes', max, bytes});
  }
}

/**
 * Copies in the picked files that the model at `copy` names, and adds them to
 * the item's `strays`. Resolves to `sideFiles`, a list of `{name, fileName, uri}`
 * where `name` is the model's own spelling, and to the sources that were `used`.
 * Linked ones stay where they are, and are listed with their size and date.
 */
export async function takeSideFiles({source, strays}, copy, {find, signal}) {
  const stem = copy.slice(0, copy.lastIndexOf('.'));
  const uris = new Map();
  const sideFiles = [];

  async function store(side) {
    checkTotalSize([source, ...uris.keys(), side]);
    if (signal?.aborted) throw new MediaError('cancelled');
    const uri = side.link ?? `${stem}.side-${uris.size + 1}`;
    uris.set(side, uri);
    if (side.link) return;
    strays.push(uri);
    await expectFiles([uri]);
    // Not moved, since another model may name it too.
    await copyIn({...side, temporary: false}, uri);
  }

  async function takeNamed() {
    const names = await ImageDecoder.sideFileNames(copy, {
      name: source.name,
      sideFiles: [...sideFiles],
      signal,
    });
    for (const name of names) {
      const side = find(name, source);
      if (side && !sideFiles.some((taken) => taken.name === name)) {
        if (!uris.has(side)) await store(side);
        sideFiles.push({
          name,
          fileName: side.name,
          uri: uris.get(side),
          ...(side.link && {bytes: side.size, modified: side.modified}),
        });
      }
    }
  }

  await takeNamed();
  // An OBJ's textures are named by its material libraries.
  if (sideFiles.length > 0 && /\.obj$/i.test(source.name)) await takeNamed();
  return {sideFiles, used: [...uris.keys()]};
}
