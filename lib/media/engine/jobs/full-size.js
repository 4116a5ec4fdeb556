// Large pictures are put together and encoded here, away from the app's thread.
import {MediaError} from '../../media-error';
import {createCanvas, encode, release, render} from '../canvas';
import {decodeWhole} from '../formats/built-in';
import {withSource} from '../with-source';

const QUALITY = 0.95;

// Web engines do not say how large a canvas may be. One past it stays blank.
function checkedCanvas({width, height}) {
  const canvas = createCanvas({width, height});
  const context = canvas.getContext('2d');
  const corner = [width - 1, height - 1, 1, 1];
  context?.fillRect(...corner);
  if (!context?.getImageData(...corner).data[3]) {
    throw new MediaError('too-large', {limit: 'canvas', width, height});
  }
  context.clearRect(...corner);
  return canvas;
}

async function write(canvas, job) {
  const {outPath, lossless} = job.args;
  const {width, height} = canvas;
  job.stillWorking();
  await job.write(outPath, await encode(canvas, {lossless, quality: QUALITY}));
  return {width, height};
}

/** The whole picture, upright and in sRGB. */
export const fullSize = (args, job) =>
  withSource(job, async (source) => {
    release(checkedCanvas(source));
    return write(await render(source, Infinity), job);
  });

/** One picture from stored `parts`, each `{path, x, y}`. */
export async function join({width, height, parts}, job) {
  const canvas = checkedCanvas({width, height});
  try {
    for (const {path, x, y} of parts) {
      job.stopIfCancelled();
      job.stillWorking();
      const image = await decodeWhole(await (await job.openFile(path)).bytes());
      canvas.getContext('2d').drawImage(image, x, y);
      // Reading makes the canvas draw now, rather than hold on to every part.
      canvas.getContext('2d').getImageData(0, 0, 1, 1);
      release(image);
    }
    return await write(canvas, job);
  } finally {
    release(canvas);
  }
}
