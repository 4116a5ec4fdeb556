import {VERBS} from '../items';
import {toRect} from './brushes';
import {paintMarks, paintOf} from './paint-marks';

const HANDLE_RADIUS = 6;
const LINE_WIDTH = 1.5;

const through = (points) =>
  points.map(({x, y}, index) => [index ? VERBS.line : VERBS.move, x, y]);

/** Paints what `overlayOf(stage)` describes, in screen points. */
export function paintSelection(canvas, overlay, colors) {
  const {outlines, handles, stem, marquee} = overlay;
  const line = paintOf(colors.accent, LINE_WIDTH);
  if (marquee) {
    canvas.drawRect(toRect(marquee), paintOf(colors.marquee));
    canvas.drawRect(toRect(marquee), line);
  }
  const path = [
    ...outlines.flatMap((corners) => [...through(corners), [VERBS.close]]),
    ...through(stem ?? []),
  ];
  if (path.length === 0) return;
  paintMarks(canvas, [{path, stroke: colors.accent, width: LINE_WIDTH}]);
  for (const {x, y} of handles) {
    canvas.drawCircle(x, y, HANDLE_RADIUS, paintOf(colors.raised));
    canvas.drawCircle(x, y, HANDLE_RADIUS, line);
  }
}
