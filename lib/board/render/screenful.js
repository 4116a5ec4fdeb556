// A screenful is what the settled view shows: `{camera, size}`, with a margin.
import {PixelRatio} from 'react-native';

import {boxOnScreen, visibleBox} from '../camera';
import {grow} from '../geometry';
import {record} from './brushes';
import {paintOf} from './paint-marks';

/** How far the settled view reaches past each edge of the canvas, in points. */
export const OVERSCAN = 96;

export const densityOf = (camera) => camera.zoom * PixelRatio.get();

export const areaOf = ({camera, size}) =>
  grow(visibleBox(camera, size), OVERSCAN / camera.zoom);

/** Records cells on whole device pixels. `ground` lets an empty cell cover another. */
export function recordCells(screenful, cells, ground) {
  const area = areaOf(screenful);
  const {zoom} = screenful.camera;
  const density = densityOf(screenful.camera);
  const across = (x) => Math.round(x * density) - Math.round(area.x * density);
  const down = (y) => Math.round(y * density) - Math.round(area.y * density);

  return record({x: 0, y: 0, w: area.w * zoom, h: area.h * zoom}, (canvas) => {
    canvas.scale(zoom / density, zoom / density);
    for (const cell of cells) {
      const {x, y, w, h} = cell.box;
      const rect = {
        x: across(x),
        y: down(y),
        width: across(x + w) - across(x),
        height: down(y + h) - down(y),
      };
      if (!cell.isEmpty()) cell.draw(canvas, rect, cell.density === density);
      else if (ground) canvas.drawRect(rect, paintOf(ground));
    }
  });
}

/** Where a screenful's picture lies under another camera: its top left, and its scale. */
export function placeOf(screenful, camera) {
  const {x, y} = boxOnScreen(camera, screenful.size, areaOf(screenful));
  const scale = camera.zoom / screenful.camera.zoom;
  // On whole pixels, a picture that is only moved is copied and stays sharp.
  const place = (at) => PixelRatio.roundToNearestPixel(at + OVERSCAN);
  return {x: place(x), y: place(y), scale};
}
