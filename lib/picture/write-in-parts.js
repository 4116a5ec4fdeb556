import {ImageDecoder} from '../media';
import {remove} from '../platform/files';

// Small enough that drawing and encoding one never holds the screen for long.
const PART_SIDE = 512;

function regionsOf({width, height}) {
  const regions = [];
  for (let y = 0; y < height; y += PART_SIDE) {
    for (let x = 0; x < width; x += PART_SIDE) {
      regions.push({
        x,
        y,
        width: Math.min(PART_SIDE, width - x),
        height: Math.min(PART_SIDE, height - y),
      });
    }
  }
  return regions;
}

/**
 * Writes a picture of any size to `path`, as a PNG when `lossless`, else a JPEG.
 * `writePart(region, partPath)` stores each region as a PNG or a JPEG, and the
 * media engine joins them. Two are under way at once, so that one can be drawn
 * while the other waits for its files. Names that start with `partPath` are
 * cleared away with it.
 */
export async function writeInParts(path, picture, writePart) {
  const {width, height, lossless, signal} = picture;
  const folder = `${path}-parts`;
  const parts = regionsOf(picture).map((region, index) => ({
    ...region,
    path: `${folder}/${index}.img`,
  }));
  const waiting = [...parts];
  async function work() {
    try {
      while (waiting.length > 0 && !signal?.aborted) {
        const {path: partPath, ...region} = waiting.shift();
        await writePart(region, partPath);
      }
    } finally {
      waiting.length = 0;
    }
  }
  const workers = [work(), work()];
  try {
    await Promise.all(workers);
    const options = {lossless, signal, urgent: true};
    await ImageDecoder.join(parts, {width, height}, path, options);
  } finally {
    await Promise.allSettled(workers);
    await remove(folder);
  }
}
