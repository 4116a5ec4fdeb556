import {MARKS} from '../marks';
import {paintMarks} from './paint-marks';
import {paintNote} from './paint-note';
import {paintReference} from './paint-reference';

const PAINTERS = {note: paintNote, reference: paintReference};

const paintPlain = (canvas, item) => paintMarks(canvas, MARKS[item.type](item));

/**
 * Paints items in board units, back to front. Each painter draws in its item's
 * own frame. A scene has the theme's `colors`, `references`, `textures`, the
 * `density` in pixels a unit, and may have the `region` that is being drawn.
 */
export function paintItems(canvas, items, scene) {
  for (const item of items) {
    canvas.save();
    canvas.translate(item.x, item.y);
    if (item.rotation) canvas.rotate(item.rotation, item.w / 2, item.h / 2);
    (PAINTERS[item.type] ?? paintPlain)(canvas, item, scene);
    canvas.restore();
  }
}
