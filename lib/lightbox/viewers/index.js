import image from './image';
import model from './model';
import pdf from './pdf';
import video from './video';

/**
 * One row and one folder a kind of reference. A row has its `kind`, its `strings`
 * (found under `lightbox:<kind>`) and its `Viewer`, which fills the stage and is
 * given `{reference, active, stage, fit, camera, settled, aids, backing}`.
 * A viewer is mounted only while its reference is on show; until then the image
 * viewer shows its poster. With `ownsGestures` the stage leaves every touch and
 * the wheel to it. Without, it puts its content in a `CameraView` to be zoomed.
 */
export const VIEWERS = [image, model, video, pdf];

export const viewerOf = (reference) =>
  VIEWERS.find(({kind}) => kind === reference.kind && !reference.missing) ??
  image;
