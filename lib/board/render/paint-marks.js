import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import {drawLine} from '../../platform/note-text';
import {drawCommands} from '../../platform/raster';
import {createRecentCache} from '../../basics/recent-cache';
import {toRect} from './brushes';

const ICON_SIDE = 24;

const recall = createRecentCache(256, {drop: (paint) => paint.dispose()});

/** A shared paint that fills, or draws a round line of some `width`. */
export const paintOf = (color, width = 0) =>
  recall(`${color} ${width}`, () => {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(color));
    paint.setStyle(width ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    return paint;
  });

function paintIcon(canvas, {icon, box, fill}) {
  canvas.save();
  canvas.translate(box.x, box.y);
  canvas.scale(box.w / ICON_SIDE, box.h / ICON_SIDE);
  const path = Skia.Path.MakeFromSVGString(icon);
  canvas.drawPath(path, paintOf(fill));
  path.dispose();
  canvas.restore();
}

/** `view` is the `{density, region}` that text is made sharp for. */
export function paintMarks(canvas, marks, view) {
  for (const mark of marks) {
    if (mark.path)
      drawCommands(canvas, mark.path, paintOf(mark.stroke, mark.width));
    else if (mark.text) drawLine(canvas, mark, view);
    else if (mark.icon) paintIcon(canvas, mark);
    else canvas.drawRect(toRect(mark.box), paintOf(mark.fill));
  }
}
