// A screenful is what the settled view shows: `{camera, size}`, with a margin.
import {PixelRatio} from 'react-native';

import {makeMosaic} from '../../platform/mosaic';
import {boxOnScreen, visibleBox} from '../camera';
import {grow} from '../geometry';

/** How far the settled view reaches past each edge of the canvas, in points. */
export const OVERSCAN = 96;

export const densityOf = (camera) => camera.zoom * PixelRatio.get();

export const areaOf = ({camera, size}) =>
  grow(visibleBox(camera, size), OVERSCAN / camera.zoom);

/** Lays cells on whole device pixels. `ground` lets an empty cell cover another. */
export function mosaicOf(screenful, cells, ground) {
  const area = areaOf(screenful);
  const density = densityOf(screenful.camera);
  const across = (x) => Math.round(x * density) - Math.round(area.x * density);
  const down = (y) => Math.round(y * density) - Math.round(area.y * density);

  const pieces = cells.flatMap((cell) => {
    const {x, y, w, h} = cell.box;
    const rect = {
      x: across(x),
      y: down(y),
      width: across(x + w) - across(x),
      height: down(y + h) - down(y),
    };
    const image = cell.image();
    if (image) return {rect, image, exact: cell.density === density};
    return ground ? {rect, color: ground} : [];
  });
  const size = {
    width: Math.round(area.w * density),
    height: Math.round(area.h * density),
  };
  return makeMosaic(size, pieces);
}

/** Where a screenful's mosaic lies under another camera: its top left, and its scale. */
export function placeOf(screenful, camera) {
  const {x, y} = boxOnScreen(camera, screenful.size, areaOf(screenful));
  const scale = camera.zoom / screenful.camera.zoom;
  // On whole pixels, a mosaic that is only moved is copied and stays sharp.
  const place = (at) => PixelRatio.roundToNearestPixel(at + OVERSCAN);
  return {x: place(x), y: place(y), scale};
}
