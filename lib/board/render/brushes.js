import {Skia} from '@shopify/react-native-skia';

export const toRect = ({x, y, w, h}) => ({x, y, width: w, height: h});

/** Records `draw(canvas)`, which must stay inside `box`. */
export function record(box, draw) {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(toRect(box)));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
