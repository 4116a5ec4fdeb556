import {createCanvas, encode, release} from '../canvas';
import {inMemory, openFile} from '../open-file';
import {withSource} from '../with-source';

const QUALITY = 0.9;

/** Draws the cached picture at each tile's `path` into its `rect`, on one image. */
export async function packSheet({tiles, opaque, outPath, ...size}, job) {
  const canvas = createCanvas(size);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  // Thousands of small files are read with the fewest calls to the storage.
  const open = async (path) => openFile(inMemory(await job.readAll(path)));
  const draw = ({path, rect}) =>
    withSource({...job, args: {path}, openFile: open}, async (source) => {
      const {image} = await source.decode(rect);
      context.drawImage(image, rect.x, rect.y, rect.width, rect.height);
      release(image);
    });
  await Promise.all(tiles.map(draw));
  const sheet = await encode(canvas, {lossless: !opaque, quality: QUALITY});
  await job.write(outPath, sheet);
}
