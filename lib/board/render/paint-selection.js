import {cornersOf, grow} from '../geometry';
import {toRect} from './brushes';

const HANDLE_RADIUS = 6;

/** Paints the frame and its handles. `frame` is in screen points. */
export function paintSelection(canvas, frame, brushes) {
  canvas.drawRect(toRect(grow(frame, 1)), brushes.frame);
  for (const {x, y} of cornersOf(frame)) {
    canvas.drawCircle(x, y, HANDLE_RADIUS, brushes.handle);
    canvas.drawCircle(x, y, HANDLE_RADIUS, brushes.frame);
  }
}
