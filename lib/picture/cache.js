import {ImageDecoder, previewPath, thumbnailPath, tilePath} from '../media';
import {exists} from '../platform/files';
import {withBaker} from './baker';
import {isEdited, recipeKey} from './recipe';

const PATHS = {thumbnail: thumbnailPath, preview: previewPath};
const building = new Map();

const originalPath = ({contentHash, pictureKey = contentHash}, size) =>
  PATHS[size]?.(pictureKey) ?? tilePath(pictureKey, size);

/** `size` is 'thumbnail', 'preview' or a tile's `{level, column, row}`. */
export function picturePath(reference, size) {
  if (!isEdited(reference)) return originalPath(reference, size);
  const edits = recipeKey(reference, reference.editRecipe);
  return originalPath({contentHash: `${reference.contentHash}-${edits}`}, size);
}

const decode = ({uri, sideFiles}, size, path) =>
  PATHS[size]
    ? ImageDecoder[size](uri, path, {sideFiles, urgent: true})
    : ImageDecoder.tile(uri, size, path, {urgent: true});

async function ensure(path, make) {
  if (!building.has(path)) {
    const build = async () => (await exists(path)) || make(path);
    building.set(
      path,
      build().finally(() => building.delete(path)),
    );
  }
  await building.get(path);
  return path;
}

/** As `ensurePicture`, but without the reference's edits. */
export const ensureOriginal = (reference, size) =>
  ensure(originalPath(reference, size), (path) =>
    decode(reference, size, path),
  );

/** Resolves to the path of a cached picture, made again if it was cleared. */
export function ensurePicture(reference, size) {
  if (!isEdited(reference)) return ensureOriginal(reference, size);
  const source = (piece) => ensureOriginal(reference, piece);
  return ensure(picturePath(reference, size), (path) =>
    withBaker(({bakePicture}) => bakePicture(reference, size, path, source)),
  );
}
