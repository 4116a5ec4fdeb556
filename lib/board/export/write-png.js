import {ImageFormat, Skia} from '@shopify/react-native-skia';

import {overlaps} from '../../db';
import {writeInParts} from '../../picture';
import {acquireImage} from '../../picture/skia-images';
import {beginImage} from '../../picture/skia/surface';
import {saveImage} from '../../platform/skia';
import {centreOf, grow, turn} from '../geometry';
import {extentOf} from '../items';
import {paintItems} from '../render/paint-items';
import {exportBounds, MAX_PIXELS, pngSize} from './extent';
import {withPieces} from './pieces';

const NO_PICTURE = {failed: true, tiles: []};

/** The upright box around a part of an item, once it has turned with the item. */
function turnedWith(item, box) {
  const {x, y} = turn(centreOf(box), centreOf(item), item.rotation);
  const moved = {...box, x: x - box.w / 2, y: y - box.h / 2};
  return extentOf({...moved, rotation: item.rotation});
}

/** Holds an item's images only while it is painted. */
async function paintItem(canvas, item, scene, job) {
  const holds = [];
  async function load({whole, tiles}, reference) {
    const needed = tiles.filter(({box}) =>
      overlaps(turnedWith(item, box), scene.region),
    );
    const [first, ...loaded] = await Promise.all(
      [whole, ...needed].map(async ({size, box}) => {
        holds.push(acquireImage(reference, size));
        return {box, image: await holds.at(-1).loading};
      }),
    );
    return {image: first.image, tiles: loaded};
  }
  try {
    const found =
      item.type === 'reference' &&
      (await withPieces(item, scene.density, job, load));
    const textures = {of: () => found || NO_PICTURE};
    paintItems(canvas, [item], {...scene, textures});
  } finally {
    holds.forEach((hold) => hold.release());
  }
}

async function paintPart(part, region, density, job) {
  const {items, colors, references, signal} = job;
  const scene = {colors, references, density, region, exporting: true};
  const near = grow(region, 1 / density);
  const {canvas, finish, dispose} = beginImage(part);
  try {
    canvas.clear(Skia.Color(colors.ground));
    canvas.scale(density, density);
    canvas.translate(-region.x, -region.y);
    for (const item of items) {
      if (!signal.aborted && overlaps(extentOf(item), near)) {
        await paintItem(canvas, item, scene, job);
      }
    }
    return finish();
  } finally {
    dispose();
  }
}

async function write(path, bounds, {width, height, scale}, job) {
  const picture = {width, height, lossless: true, signal: job.signal};
  let painted = 0;
  await writeInParts(path, picture, async (part, partPath) => {
    const region = {
      x: bounds.x + part.x / scale,
      y: bounds.y + part.y / scale,
      w: part.width / scale,
      h: part.height / scale,
    };
    const image = await paintPart(part, region, scale, job);
    await saveImage(partPath, image, ImageFormat.PNG, 100).finally(() =>
      image.dispose(),
    );
    painted += part.width * part.height;
    job.onProgress(painted / (width * height));
  });
}

/** Resolves to `{reduced}`: the size in pixels, when `scale` was too much. */
export async function writePng(path, job, [limit, ...lower] = MAX_PIXELS) {
  const bounds = exportBounds(job.items);
  const size = pngSize(bounds, job.scale, limit);
  try {
    await write(path, bounds, size, job);
  } catch (error) {
    if (error.details?.limit !== 'canvas' || lower.length === 0) throw error;
    return writePng(path, job, lower);
  }
  return {reduced: size.scale < job.scale ? size : null};
}
