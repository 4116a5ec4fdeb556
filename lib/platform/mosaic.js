// A mosaic is finished Skia images side by side. Imports Skia, as raster.js does.
import {
  createPicture,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import {PixelRatio} from 'react-native';

export {SkiaPictureView as MosaicView} from '@shopify/react-native-skia';
export {placePicture as placeMosaic} from './place-picture';

/**
 * `pieces` are `{rect, image, exact}` or `{rect, color}`, back to front, in device
 * pixels like `size`. Place the result before an image is disposed, and dispose it.
 */
export const makeMosaic = (size, pieces) =>
  createPicture((canvas) => {
    canvas.scale(1 / PixelRatio.get(), 1 / PixelRatio.get());
    const paint = Skia.Paint();
    for (const {rect, image, exact, color} of pieces) {
      if (image) {
        const whole = Skia.XYWHRect(0, 0, image.width(), image.height());
        const filter = exact ? FilterMode.Nearest : FilterMode.Linear;
        canvas.drawImageRectOptions(
          image,
          whole,
          rect,
          filter,
          MipmapMode.None,
        );
      } else {
        paint.setColor(Skia.Color(color));
        canvas.drawRect(rect, paint);
      }
    }
    paint.dispose();
  }, size);
