import {PaintStyle, Skia} from '@shopify/react-native-skia';

export const toRect = ({x, y, w, h}) => ({x, y, width: w, height: h});

function paint(color, strokeWidth) {
  const made = Skia.Paint();
  made.setAntiAlias(true);
  made.setColor(Skia.Color(color));
  if (strokeWidth) {
    made.setStyle(PaintStyle.Stroke);
    made.setStrokeWidth(strokeWidth);
  }
  return made;
}

/** The paints of a theme. Dispose each when done. */
export const createBrushes = (colors) => ({
  backing: paint(colors.pictureBacking),
  placeholder: paint(colors.divider),
  icon: paint(colors.secondaryText),
  frame: paint(colors.accent, 2),
  handle: paint(colors.raised),
});

/** Records `draw(canvas)`, which must stay inside `box`. */
export function record(box, draw) {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(toRect(box)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
