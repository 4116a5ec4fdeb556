import {ImageDecoder, previewPath, thumbnailPath, tilePath} from '../media';
import {exists} from '../platform/files';

const PATHS = {thumbnail: thumbnailPath, preview: previewPath};
const building = new Map();

/** `size` is 'thumbnail', 'preview' or a tile's `{level, column, row}`. */
export const picturePath = ({contentHash, pictureKey = contentHash}, size) =>
  PATHS[size]?.(pictureKey) ?? tilePath(pictureKey, size);

const make = ({uri, sideFiles}, size, path) =>
  PATHS[size]
    ? ImageDecoder[size](uri, path, {sideFiles, urgent: true})
    : ImageDecoder.tile(uri, size, path, {urgent: true});

/** Resolves to the path of a cached picture, made again if it was cleared. */
export async function ensurePicture(reference, size) {
  const path = picturePath(reference, size);
  if (!building.has(path)) {
    const build = async () =>
      (await exists(path)) || make(reference, size, path);
    building.set(
      path,
      build().finally(() => building.delete(path)),
    );
  }
  await building.get(path);
  return path;
}
