import {ImageDecoder, previewPath, thumbnailPath, tilePath} from '../media';
import {sourceAt} from '../platform/files';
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

/** Rejects unless the picture is there. A kill or a power cut can leave it empty. */
export async function storedPicture(path) {
  const source = await sourceAt(path);
  if (source.size === 0) throw new Error(`Empty picture: ${path}`);
  return source;
}

async function ensure(path, make, signal) {
  const build = (stop) => storedPicture(path).catch(() => make(path, stop));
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
