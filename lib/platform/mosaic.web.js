// A plain canvas shows the mosaic. Without a graphics card, a WebGL one holds
// the page for two frames each time that it changes.
import {AlphaType, ColorType} from '@shopify/react-native-skia';
import {PixelRatio, View} from 'react-native';

const shown = new WeakMap();

export function MosaicView({ref, style}) {
  return (
    <View style={style}>
      <canvas ref={ref} style={{transformOrigin: '0 0'}} />
    </View>
  );
}

export const makeMosaic = (size, pieces) => ({size, pieces, dispose() {}});

// The images are opaque, so their premultiplied pixels are plain ones too.
function copyOf(image) {
  const [width, height] = [image.width(), image.height()];
  const {buffer} = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  const copy = new OffscreenCanvas(width, height);
  const pixels = new ImageData(new Uint8ClampedArray(buffer), width);
  copy.getContext('2d').putImageData(pixels, 0, 0);
  return copy;
}

/** Returns the copies of its images, of which it reuses the `earlier` ones. */
function draw(canvas, {size, pieces}, earlier = new Map()) {
  if (canvas.width !== size.width || canvas.height !== size.height)
    Object.assign(canvas, size);
  canvas.style.width = `${size.width / PixelRatio.get()}px`;
  canvas.style.height = `${size.height / PixelRatio.get()}px`;
  const context = canvas.getContext('2d');
  context.clearRect(0, 0, size.width, size.height);
  const copies = new Map();
  for (const {rect, image, color} of pieces) {
    const place = [rect.x, rect.y, rect.width, rect.height];
    if (image) {
      copies.set(image, earlier.get(image) ?? copyOf(image));
      context.drawImage(copies.get(image), ...place);
    } else {
      context.fillStyle = color;
      context.fillRect(...place);
    }
  }
  // Safari limits the memory of all canvases, and collects them late.
  earlier.forEach((copy, image) => {
    if (!copies.has(image)) copy.width = 0;
  });
  return copies;
}

/** One that is there already is only moved, by the compositor. */
export function placeMosaic(canvas, mosaic, {x, y, scale}) {
  canvas.style.transform = `translate(${x}px, ${y}px) scale(${scale})`;
  const last = shown.get(canvas);
  if (last?.mosaic !== mosaic)
    shown.set(canvas, {mosaic, copies: draw(canvas, mosaic, last?.copies)});
}
