import {ImageDecoder, previewPath, thumbnailPath, tilePath} from '../media';
import {exists} from '../platform/files';
import {withBaker} from './baker';
import {isEdited, recipeKey} from './recipe';
import {createSharedJobs} from './shared-jobs';

const PATHS = {thumbnail: thumbnailPath, preview: previewPath};
const share = createSharedJobs();

const originalPath = ({contentHash, pictureKey = contentHash}, size) =>
  PATHS[size]?.(pictureKey) ?? tilePath(pictureKey, size);

/** `size` is 'thumbnail', 'preview' or a tile's `{level, column, row}`. */
export function picturePath(reference, size) {
  if (!isEdited(reference)) return originalPath(reference, size);
  const edits = recipeKey(reference, reference.editRecipe);
  return originalPath({contentHash: `${reference.contentHash}-${edits}`}, size);
}

const decode = ({uri, sideFiles}, size, path, signal) =>
  PATHS[size]
    ? ImageDecoder[size](uri, path, {sideFiles, signal, urgent: true})
    : ImageDecoder.tile(uri, size, path, {signal, urgent: true});

async function ensure(path, make, signal) {
  const build = async (stop) => (await exists(path)) || make(path, stop);
  await share(path, build, signal);
  return path;
}

/** As `ensurePicture`, but without the reference's edits. */
const ensureOriginal = (reference, size, signal) =>
  ensure(
    originalPath(reference, size),
    (path, stop) => decode(reference, size, path, stop),
    signal,
  );

/** Resolves to the path of a cached picture, made again if it was cleared. */
export function ensurePicture(reference, size, signal) {
  if (!isEdited(reference)) return ensureOriginal(reference, size, signal);
  const bake = (path, stop) => {
    const source = (piece) => ensureOriginal(reference, piece, stop);
    return withBaker(({bakePicture}) =>
      bakePicture(reference, size, path, source),
    );
  };
  return ensure(picturePath(reference, size), bake, signal);
}
