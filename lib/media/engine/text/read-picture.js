import {simd} from 'wasm-feature-detect';

import {pixelsOf, release} from '../canvas';
import {createSideWorker} from '../side-worker';
import {findLettering} from './find-lettering';
import {greyPicture} from './grey-picture';
import {trustedWords} from './words';

// About 200 dpi on a sheet of paper.
const PIXELS = 4e6;
const MAX_SIDE = 16384;

// iOS has no SIMD before 16.4.
const callOcr = createSideWorker('ocr', async () => [
  (await simd()) ? 'ocr/simd.wasm' : 'ocr/plain.wasm',
  'ocr/english.bin',
]);

/** The long side to read at. By area, so that a long screenshot stays legible. */
export function readingSide({width, height}) {
  const ratio = Math.max(width / height, height / width);
  return Math.min(MAX_SIDE, Math.round(Math.sqrt(PIXELS * ratio)));
}

/** The words on a canvas, which it frees. */
export async function readCanvas(canvas, job) {
  const picture = greyPicture(pixelsOf(canvas));
  release(canvas);
  const lettering = findLettering(picture);
  if (!lettering) return '';
  job.stillWorking();
  return trustedWords(await callOcr('recognize', lettering, job));
}
