import {Box3, Group, Matrix4, Sphere, Vector3} from 'three';

import {unreadable} from '../../media-error';
import {prepareMaterials} from './materials';
import {PARSERS} from './parsers';
import {createSideFiles} from './side-files';

// Enough to frame by. A scan has millions.
const MAX_OUTLINE_POINTS = 30000;

function placesOf(part) {
  if (!part.isInstancedMesh) {
    return [part.matrixWorld];
  }
  return Array.from({length: part.count}, (_, index) => {
    const matrix = new Matrix4();
    part.getMatrixAt(index, matrix);
    return matrix.premultiply(part.matrixWorld);
  });
}

/** Some of the vertices, where they are drawn: after skinning and instancing. */
function outlineOf(object) {
  const pieces = [];
  object.updateMatrixWorld(true);
  object.traverseVisible((part) => {
    const positions = part.geometry?.getAttribute('position');
    if (positions) {
      placesOf(part).forEach((place) => pieces.push({part, positions, place}));
    }
  });
  const total = pieces.reduce((sum, {positions}) => sum + positions.count, 0);
  const points = [];
  pieces.forEach(({part, positions, place}) => {
    // A small part, such as a base, can still set the model's size.
    const step = Math.ceil(
      Math.min(total / MAX_OUTLINE_POINTS, positions.count / 24),
    );
    for (let index = 0; index < positions.count; index += step) {
      const point = part.isMesh
        ? part.getVertexPosition(index, new Vector3())
        : new Vector3().fromBufferAttribute(positions, index);
      points.push(point.applyMatrix4(place));
    }
  });
  return points.filter((point) => Number.isFinite(point.lengthSq()));
}

const bufferOf = (bytes) =>
  bytes.byteLength === bytes.buffer.byteLength
    ? bytes.buffer
    : bytes.slice().buffer;

const parse = (format, bytes, files) =>
  files.whenLoaded(() => PARSERS[format].parse(bufferOf(bytes), files));

/**
 * Resolves to `{root, outline, missingFiles}`. The model is scaled into a ball
 * of radius 1 about the origin, whatever its units.
 */
export async function loadModel(format, bytes, sideFiles) {
  const files = createSideFiles(sideFiles);
  const object = await parse(format, bytes, files);
  const outline = outlineOf(object);
  const {center, radius} = new Box3()
    .setFromPoints(outline)
    .getBoundingSphere(new Sphere());
  if (!(radius > 0)) {
    throw unreadable('The model has nothing to draw');
  }
  prepareMaterials(object);
  const root = new Group().add(object);
  root.scale.setScalar(1 / radius);
  root.position.copy(center).divideScalar(-radius);
  outline.forEach((point) => point.sub(center).divideScalar(radius));
  return {root, outline, missingFiles: files.missing()};
}

export async function namesInModel(format, bytes, sideFiles) {
  const files = createSideFiles(sideFiles);
  const {names} = PARSERS[format];
  if (names) {
    return [...new Set(names(bytes, files))];
  }
  await parse(format, bytes, files);
  return [...files.asked];
}
