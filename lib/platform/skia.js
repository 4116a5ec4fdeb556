/** Skia is linked into the phone app, so there is nothing to fetch. */
export const loadSkia = async () => {};

/** Shows a picture in a SkiaPictureView without rendering it through React. */
export function showPicture(view, picture) {
  global.SkiaViewApi.setJsiProperty(view.nativeId, 'picture', picture);
  view.redraw();
}
