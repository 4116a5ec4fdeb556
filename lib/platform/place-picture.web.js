import {showPicture} from './skia.web';

/** Shows a picture in a SkiaPictureView with its top left at `x, y`. */
export function placePicture(view, picture, {x, y, scale}) {
  const canvas = view.canvasRef();
  canvas.style.transformOrigin = '0 0';
  canvas.style.transform = `translate(${x}px, ${y}px) scale(${scale})`;
  showPicture(view, picture);
}
