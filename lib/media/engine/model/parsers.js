import {
  Group,
  Mesh,
  MeshPhongMaterial,
  Points,
  PointsMaterial,
  SRGBColorSpace,
  TextureLoader,
} from 'three';
import {ThreeMFLoader} from 'three/examples/jsm/loaders/3MFLoader.js';
import {ColladaLoader} from 'three/examples/jsm/loaders/ColladaLoader.js';
import {FBXLoader} from 'three/examples/jsm/loaders/FBXLoader.js';
import {PLYLoader} from 'three/examples/jsm/loaders/PLYLoader.js';
import {STLLoader} from 'three/examples/jsm/loaders/STLLoader.js';
import {TDSLoader} from 'three/examples/jsm/loaders/TDSLoader.js';

import {cutOff} from '../formats/bytes';
import {binaryStlLength, isAsciiStl} from '../formats/models';
import {gltf} from './gltf';
import {obj} from './obj';

const HEAD_BYTES = 4096;
const NEWLINE = 10;

const decode = (buffer) => new TextDecoder().decode(buffer);

const fromZUp = (object) => new Group().add(object).rotateX(-Math.PI / 2);

const surfaceOf = (geometry, map = null) =>
  new Mesh(
    geometry,
    new MeshPhongMaterial({map, vertexColors: geometry.hasAttribute('color')}),
  );

// STLLoader goes by the first word, which binary files often share with text.
function stlData(buffer) {
  const head = new Uint8Array(buffer.slice(0, HEAD_BYTES));
  const length = binaryStlLength(head);
  if (length <= buffer.byteLength) {
    return buffer.slice(0, length);
  }
  if (!isAsciiStl(head)) {
    throw cutOff();
  }
  return new TextEncoder().encode(decode(buffer).trim().toLowerCase()).buffer;
}

function parseStl(buffer) {
  const geometry = new STLLoader().parse(stlData(buffer));
  // Many exporters write zeros for them.
  geometry.deleteAttribute('normal');
  return fromZUp(surfaceOf(geometry));
}

const plyHeader = (buffer) =>
  decode(buffer.slice(0, HEAD_BYTES)).split('end_header')[0];

const plyTextures = (buffer) =>
  /^comment TextureFile (.+)$/im.exec(plyHeader(buffer))?.slice(1) ?? [];

// PLYLoader takes a text file that stops early for a smaller model.
function checkPlyLines(buffer, header) {
  const rows = [...header.matchAll(/^element \S+\s+(\d+)/gm)].reduce(
    (sum, [, count]) => sum + Number(count),
    0,
  );
  const bytes = new Uint8Array(buffer);
  let at = header.length - 1;
  for (let row = 0; row < rows; row++) {
    at = bytes.indexOf(NEWLINE, at + 1);
    if (at < 0 || at + 1 === bytes.length) throw cutOff();
  }
}

function parsePly(buffer, {manager}) {
  const header = plyHeader(buffer);
  if (/^format ascii/m.test(header)) checkPlyLines(buffer, header);
  const geometry = new PLYLoader().parse(buffer);
  const [map] = plyTextures(buffer).map((name) =>
    Object.assign(new TextureLoader(manager).load(name), {
      colorSpace: SRGBColorSpace,
    }),
  );
  const vertexColors = geometry.hasAttribute('color');
  const object = /^element face\s+[1-9]/m.test(header)
    ? surfaceOf(geometry, map)
    : new Points(geometry, new PointsMaterial({vertexColors}));
  // The format has no up, but Blender's is known.
  return /Blender/.test(header) ? fromZUp(object) : object;
}

function parse3ds(buffer, {manager}) {
  if (new DataView(buffer).getUint32(2, true) > buffer.byteLength) {
    throw cutOff();
  }
  return fromZUp(new TDSLoader(manager).parse(buffer, ''));
}

/**
 * `parse(buffer, sideFiles)` gives an upright three.js object. `names(bytes,
 * sideFiles)` lists the side files, where that takes less than a whole parse.
 */
export const PARSERS = {
  obj,
  gltf,
  glb: gltf,
  stl: {parse: parseStl, names: () => []},
  ply: {parse: parsePly, names: plyTextures},
  '3ds': {parse: parse3ds},
  '3mf': {
    parse: (buffer, {manager}) =>
      fromZUp(new ThreeMFLoader(manager).parse(buffer)),
    names: () => [],
  },
  fbx: {parse: (buffer, {manager}) => new FBXLoader(manager).parse(buffer, '')},
  dae: {
    parse: (buffer, {manager}) =>
      new ColladaLoader(manager).parse(decode(buffer), '').scene,
  },
};
