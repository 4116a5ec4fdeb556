import {writeBytes} from './files.web';

/** Must resolve before any module that imports Skia is loaded. */
export async function loadSkia() {
  const {LoadSkiaWeb} =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({locateFile: (file) => `/vendor/${file}`});
}

/** Shows a picture in a SkiaPictureView without rendering it through React. */
export function showPicture(view, picture) {
  // The view labels its sRGB pixels as Display P3, which oversaturates them.
  const gl = view.canvasRef().getContext('webgl2');
  if (gl?.drawingBufferColorSpace === 'display-p3')
    gl.drawingBufferColorSpace = 'srgb';
  view.setPicture(picture);
}

/** Encodes a Skia image into a stored file. */
export const saveImage = async (path, image, format, quality) =>
  writeBytes(path, image.encodeToBytes(format, quality));
