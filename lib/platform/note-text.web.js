// CanvasKit has no system fonts, so the browser draws each line to bitmaps.
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';

import {lineFont, linePatches} from './line-patches';
import {createRecentCache} from '../basics/recent-cache';

// A recorded picture keeps its own hold on an image that is disposed here.
const recall = createRecentCache(24 * 2 ** 20, {
  weigh: (image) => 4 * image.width() * image.height(),
  drop: (image) => image.dispose(),
});
const context = document
  .createElement('canvas')
  .getContext('2d', {willReadFrequently: true});

export function measureLine(text, size) {
  context.font = lineFont(size);
  return context.measureText(text).width;
}

function imageOf(patch) {
  const {width, height} = patch.pixels;
  Object.assign(context.canvas, {width, height});
  patch.draw(context);
  const data = Skia.Data.fromBytes(
    new Uint8Array(context.getImageData(0, 0, width, height).data.buffer),
  );
  const format = {
    alphaType: AlphaType.Unpremul,
    colorType: ColorType.RGBA_8888,
  };
  return Skia.Image.MakeImage({width, height, ...format}, data, 4 * width);
}

/**
 * `line.x, line.y` is the left end of its baseline. Only what is in `region` is
 * drawn, sharp at `density` pixels a unit.
 */
export function drawLine(canvas, line, {density, region}) {
  for (const patch of linePatches(line, density, region)) {
    canvas.drawImageRectOptions(
      recall(patch.key, () => imageOf(patch)),
      {x: 0, y: 0, ...patch.pixels},
      patch.rect,
      FilterMode.Linear,
      MipmapMode.None,
    );
  }
}
