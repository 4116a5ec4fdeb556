import {ImageDecoder, previewPath, thumbnailPath} from '../media';
import {exists} from '../platform/files';

const PATHS = {thumbnail: thumbnailPath, preview: previewPath};
const building = new Map();

export const picturePath = (reference, size) =>
  PATHS[size](reference.contentHash);

/** Resolves to the path of a cached picture, made again if it was cleared. */
export async function ensurePicture(reference, size) {
  const path = picturePath(reference, size);
  if (!building.has(path)) {
    const build = async () =>
      (await exists(path)) ||
      ImageDecoder[size](reference.uri, path, {urgent: true});
    building.set(
      path,
      build().finally(() => building.delete(path)),
    );
  }
  await building.get(path);
  return path;
}
