import {showPicture} from './skia.web';

const shown = new WeakMap();

/**
 * Shows a picture in a SkiaPictureView with its top left at `x, y`. One that is
 * there already is moved by the compositor, with no WebGL draw.
 */
export function placePicture(view, picture, {x, y, scale}) {
  const canvas = view.canvasRef();
  canvas.style.transformOrigin = '0 0';
  canvas.style.transform = `translate(${x}px, ${y}px) scale(${scale})`;
  if (shown.get(canvas) !== picture) showPicture(view, picture);
  shown.set(canvas, picture);
}
