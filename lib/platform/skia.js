import {writeBase64} from './files';

/** Skia is linked into the phone app, so there is nothing to fetch. */
export const loadSkia = async () => {};

/** Shows a picture in a SkiaPictureView without rendering it through React. */
export function showPicture(view, picture) {
  global.SkiaViewApi.setJsiProperty(view.nativeId, 'picture', picture);
  view.redraw();
}

/** Encodes a Skia image into a stored file. Native code does the base64. */
export const saveImage = async (path, image, format, quality) =>
  writeBase64(path, image.encodeToBase64(format, quality));
