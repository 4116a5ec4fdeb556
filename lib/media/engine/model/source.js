import {sha256} from 'hash-wasm';

import {PREVIEW_SIDE} from '../../picture-sizes';
import {createCanvas} from '../canvas';
import {homePose} from './framing';
import {loadModel, namesInModel} from './load-model';
import {createStudio} from './studio';

// Dark enough for the lightbox, and light enough to set off a black model.
const GROUND = '#333333';
const FILL = {width: 0.86, height: 0.86};

const readSideFiles = ({args: {sideFiles = []}, openFile}) =>
  Promise.all(
    sideFiles.map(async ({name, uri}) => {
      const file = await openFile(uri);
      return {name, file, bytes: await file.bytes()};
    }),
  );

/** The same model looks different with other textures, or without any. */
async function pictureKeyOf(files, job) {
  const hashes = files.map((file) => file.sha256(job.stopIfCancelled));
  return sha256((await Promise.all(hashes)).join());
}

export const sideFileNames = async (format, file, job) =>
  namesInModel(format, await file.bytes(), await readSideFiles(job));

/** The job's `view` is what the viewer shows. Without one, the model is framed. */
export async function open(format, file, job) {
  const sideFiles = await readSideFiles(job);
  const model = await loadModel(format, await file.bytes(), sideFiles);
  const facts = {};
  if (sideFiles.length > 0) {
    const files = [file, ...sideFiles.map((side) => side.file)];
    facts.pictureKey = await pictureKeyOf(files, job);
  }
  const studio = createStudio(model.root, {alpha: true});
  if (!studio) {
    return {facts};
  }
  const {aspect, ground, position, target} = job.args.view ?? {
    aspect: 1,
    ground: GROUND,
    ...homePose(model.outline, 1, FILL),
  };
  function drawOn(color) {
    studio.draw(color);
    // Copied at once: a WebGL canvas is cleared after it is shown.
    const image = createCanvas(studio.canvas);
    image.getContext('2d').drawImage(studio.canvas, 0, 0);
    return image;
  }
  return {
    facts,
    opaque: true,
    pictureSize: {
      width: Math.round(PREVIEW_SIDE * Math.min(1, aspect)),
      height: Math.round(PREVIEW_SIDE * Math.min(1, 1 / aspect)),
    },
    decode(size) {
      // Points and lines keep their weight in a large picture.
      const ratio = Math.max(size.width, size.height) > 1024 ? 2 : 1;
      studio.resize(
        {width: size.width / ratio, height: size.height / ratio},
        ratio,
      );
      studio.camera.position.fromArray(position);
      studio.camera.lookAt(...target);
      return {image: drawOn(ground)};
    },
    // The last picture again without its ground, which is none of its colours.
    cutOut: () => drawOn(null),
    close: studio.close,
  };
}
