import {createPicture} from '@shopify/react-native-skia';

import {showPicture} from './skia';

/**
 * Shows a picture in a SkiaPictureView with its top left at `x, y`. The GPU
 * replays it, since a view's transform could land a frame apart from its picture.
 */
export function placePicture(view, picture, {x, y, scale}) {
  const placed = createPicture((canvas) => {
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    canvas.drawPicture(picture);
  });
  showPicture(view, placed);
  placed.dispose();
}
