// Shadows and fades in a PDF are soft masks. pdf.js turns a mask's brightness
// into alpha with an SVG filter, which neither a Worker nor iOS can apply to a
// canvas, so it is done here on the pixels.
import {createCanvas, pixelsOf, release} from '../canvas';

const NO_FILTER = 'none';

const byLuminosity = (data, i) =>
  Math.round(0.3 * data[i] + 0.59 * data[i + 1] + 0.11 * data[i + 2]);

const byAlpha = (data, i) => data[i + 3];

function toAlphaMask(image, [x, y, width, height], {levelOf, transfer}) {
  const mask = createCanvas({width, height});
  const context = mask.getContext('2d');
  context.drawImage(image, -x, -y);
  const pixels = pixelsOf(mask);
  const {data} = pixels;
  for (let i = 0; i < data.length; i += 4) {
    const level = levelOf(data, i);
    data[i + 3] = transfer ? transfer[level] : level;
  }
  context.putImageData(pixels, 0, 0);
  return mask;
}

/** pdf.js asks for a filter, and then draws the mask as its very next image. */
export function createSoftMasks() {
  let pending = null;
  const expect = (levelOf) => (transfer) => {
    pending = {levelOf, transfer};
    return NO_FILTER;
  };

  return {
    filters: {
      addLuminosityFilter: expect(byLuminosity),
      addAlphaFilter: expect(byAlpha),
      addFilter: () => NO_FILTER,
      destroy() {},
    },

    applyOn(context) {
      const drawImage = context.drawImage.bind(context);
      context.drawImage = (image, ...rects) => {
        if (!pending) {
          drawImage(image, ...rects);
          return;
        }
        const mask = toAlphaMask(image, rects, pending);
        pending = null;
        drawImage(mask, ...rects.slice(4));
        release(mask);
      };
      return context;
    },
  };
}
