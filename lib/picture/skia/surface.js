// Offscreen drawing is done in main memory, where no GPU limit can blank it.
import {FilterMode, MipmapMode} from '@shopify/react-native-skia';

import {makeSurface} from '../../platform/raster';
import {rectOf} from '../pieces';

export const sizeOfImage = (image) => ({
  width: image.width(),
  height: image.height(),
});

/** Returns `{canvas, finish, dispose}`. `finish()` gives the image and disposes. */
export function beginImage({width, height}) {
  let surface = makeSurface(width, height);
  if (!surface) {
    throw new Error(`Not enough memory for ${width} × ${height} pixels`);
  }
  const dispose = () => {
    surface?.dispose();
    surface = null;
  };
  return {
    canvas: surface.getCanvas(),
    dispose,
    finish() {
      const image = surface.makeImageSnapshot();
      dispose();
      return image;
    },
  };
}

/** Draws all of `image` into `rect`. The phone's Skia throws on an undefined paint. */
export function drawInto(canvas, image, rect, {crisp, paint = null}) {
  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.width / image.width(), rect.height / image.height());
  canvas.drawImageOptions(
    image,
    0,
    0,
    crisp ? FilterMode.Nearest : FilterMode.Linear,
    crisp ? MipmapMode.None : MipmapMode.Nearest,
    paint,
  );
  canvas.restore();
}

/** A new image that `draw(canvas)` makes from `image`, which is disposed. */
export function redraw(image, size, draw) {
  const {canvas, finish} = beginImage(size);
  draw(canvas);
  image.dispose();
  return finish();
}

/** Each pixel of the result is the mean of four. */
export function halve(image) {
  const size = {width: image.width() / 2, height: image.height() / 2};
  return redraw(image, size, (canvas) =>
    canvas.drawImageRectOptions(
      image,
      rectOf(sizeOfImage(image)),
      rectOf(size),
      FilterMode.Linear,
      MipmapMode.None,
    ),
  );
}
