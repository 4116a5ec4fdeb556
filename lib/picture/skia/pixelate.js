import {FilterMode, MipmapMode} from '@shopify/react-native-skia';

import {halve, redraw} from './surface';

/**
 * Along one axis of `length` pixels: the run of whole blocks and the short block
 * after it, each as `from` (in shares of the length) and `to` (in blocks).
 */
function runsOf(length, block) {
  const count = Math.floor(length / block);
  const share = (count * block) / length;
  return [
    {from: [0, share], to: [0, count]},
    {from: [share, 1 - share], to: [count, 1]},
  ].filter(({from}) => from[1] > 0);
}

const rectBetween = ([x, width], [y, height], across, down) => ({
  x: x * across,
  y: y * down,
  width: width * across,
  height: height * down,
});

/**
 * An image with one pixel a block: the block's mean. `image` shows `size` of the
 * picture's own pixels, at any scale, and is disposed.
 */
export function blockMeans(image, size, block) {
  // Blocks are first made a power of two wide, so that halving averages them.
  const drawn = (block * image.width()) / size.width;
  const cell = 2 ** Math.max(0, Math.floor(Math.log2(drawn)));
  const cells = {
    width: Math.ceil(size.width / block) * cell,
    height: Math.ceil(size.height / block) * cell,
  };
  let means = redraw(image, cells, (canvas) =>
    runsOf(size.width, block).forEach((across) =>
      runsOf(size.height, block).forEach((down) =>
        canvas.drawImageRectOptions(
          image,
          rectBetween(across.from, down.from, image.width(), image.height()),
          rectBetween(across.to, down.to, cell, cell),
          FilterMode.Linear,
          MipmapMode.None,
        ),
      ),
    ),
  );
  for (let side = cell; side > 1; side /= 2) means = halve(means);
  return means;
}
