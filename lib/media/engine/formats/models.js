import {MediaError} from '../../media-error';
import {loadBundle} from '../load-bundle';
import {hasText, textAt, viewOf} from './bytes';

/** three.js needs a DOM. A Worker's host runs the job again in a frame. */
export function loadModelBundle() {
  if (!globalThis.document) {
    throw new MediaError('needs-dom');
  }
  return loadBundle('model');
}

const textOf = (head) =>
  textAt(head, 0, head.length).replace(/^\xef\xbb\xbf/, '');

const reads = (pattern) => (head) => pattern.test(textOf(head));

export const isAsciiStl = (head) =>
  /^\s*solid[^\0]*facet\s+normal/i.test(textOf(head));

/** The length that a binary STL's count of triangles calls for. */
export const binaryStlLength = (head) =>
  head.length < 84 ? Infinity : 84 + 50 * viewOf(head).getUint32(80, true);

// Some formats have no signature, so a name can vouch for them. Those come last.
const MATCHERS = {
  glb: (head) => hasText(head, 'glTF'),
  fbx: reads(/^Kaydara FBX Binary|^\s*; FBX \d|^FBXHeaderExtension:/m),
  ply: reads(/^ply\s+(format|comment) /),
  dae: reads(/^\s*(<[?!][^]*)?<COLLADA[\s>]/),
  '3mf': (head, extension) =>
    hasText(head, 'PK') &&
    (extension === '3mf' || reads(/3D\/[^/]*\.model/)(head)),
  '3ds': (head, extension) =>
    hasText(head, 'MM') &&
    (extension === '3ds' || hasText(head, '\x02\0\x0a\0\0\0', 6)),
  gltf: (head, extension) =>
    reads(/^\s*\{/)(head) &&
    (extension === 'gltf' ||
      reads(/"accessors"\s*:|"asset"\s*:\s*\{[^}]*"2\.0"/)(head)),
  stl: (head, extension, size) =>
    isAsciiStl(head) || binaryStlLength(head) === size || extension === 'stl',
  obj: (head, extension) =>
    reads(/^v([ \t]+-?[\d.][\d.e+-]*){3}/m)(head) || extension === 'obj',
};

export const models = Object.entries(MATCHERS).map(([format, matches]) => ({
  format,
  kind: 'model3d',
  extensions: [format],
  matches,
  open: async (file, job) => (await loadModelBundle()).open(format, file, job),
}));
