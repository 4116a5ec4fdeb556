// Makes one small model, a pyramid with its tip up, in each format.
const {strToU8, zipSync} = require('fflate');

const {file} = require('./imports');

const Y_UP = [
  [-1, 0, 1],
  [1, 0, 1],
  [1, 0, -1],
  [-1, 0, -1],
  [0, 2, 0],
];
const Z_UP = Y_UP.map(([x, y, z]) => [x, -z, y]);
const FACES = [
  [0, 1, 4],
  [1, 2, 4],
  [2, 3, 4],
  [3, 0, 4],
  [0, 2, 1],
  [0, 3, 2],
];

const cornersOf = (points) => FACES.flat().map((index) => points[index]);
const floats = (rows) => Buffer.from(new Float32Array(rows.flat()).buffer);
const shorts = (...values) => Buffer.from(new Uint16Array(values).buffer);
const longs = (...values) => Buffer.from(new Uint32Array(values).buffer);
const lines = (rows, write) => rows.map(write).join('\n');
const join = (...parts) =>
  Buffer.concat(parts.map((part) => Buffer.from(part)));

const obj = (library) => `${library ? `mtllib ${library}\nusemtl skin` : ''}
${lines(Y_UP, (point) => `v ${point.join(' ')}`)}
vt 0.5 0.5
${lines(FACES, (face) => `f ${face.map((n) => `${n + 1}/1`).join(' ')}`)}
`;

const mtl = (texture) =>
  `newmtl skin\r\nKd 0.8 0.8 0.8\r\nmap_Kd ${texture}\r\n`;

const facetsOf = (points) => FACES.map((face) => face.map((n) => points[n]));

const asciiStl = () => `solid pyramid
${lines(facetsOf(Z_UP), (facet) => `facet normal 0 0 0\nouter loop\n${lines(facet, (point) => `vertex ${point.join(' ')}`)}\nendloop\nendfacet`)}
endsolid pyramid
`;

// Its header starts as a text file's does, which some CAD tools write.
const binaryStl = () =>
  join(
    'solid pyramid'.padEnd(80),
    longs(FACES.length),
    ...facetsOf(Z_UP).map((facet) =>
      join(floats([0, 0, 0, ...facet]), shorts(0)),
    ),
  );

const ply = (points, faces) => `ply
format ascii 1.0
element vertex ${points.length}
${lines([...'xyz'], (axis) => `property float ${axis}`)}
element face ${faces.length}
property list uchar int vertex_indices
end_header
${lines([...points, ...faces.map((face) => [3, ...face])], (row) => row.join(' '))}
`;

const pointCloud = () =>
  ply(
    Array.from({length: 4000}, (_, n) => {
      const height = 1 - Math.sqrt(n / 4000);
      return [Math.cos(n), 0, Math.sin(n)].map((at, axis) =>
        axis === 1 ? 2 * height : at * (1 - height),
      );
    }),
    [],
  );

const dae = () => `<?xml version="1.0"?>
<COLLADA version="1.4.1"><asset><up_axis>Z_UP</up_axis></asset>
<library_geometries><geometry id="shape"><mesh>
<source id="points"><float_array id="numbers">${Z_UP.flat().join(' ')}</float_array>
<technique_common><accessor source="#numbers" stride="3"/></technique_common></source>
<vertices id="corners"><input semantic="POSITION" source="#points"/></vertices>
<triangles count="6"><input semantic="VERTEX" source="#corners" offset="0"/><p>${FACES.flat().join(' ')}</p></triangles>
</mesh></geometry></library_geometries>
<library_visual_scenes><visual_scene id="all"><node id="one"><instance_geometry url="#shape"/></node></visual_scene></library_visual_scenes>
<scene><instance_visual_scene url="#all"/></scene></COLLADA>`;

const threeMf = () =>
  zipSync({
    '_rels/.rels': strToU8(
      '<Relationships><Relationship Target="/3D/3dmodel.model" Id="r"/></Relationships>',
    ),
    '3D/3dmodel.model': strToU8(`<model><resources><object id="1"><mesh>
<vertices>${lines(Z_UP, ([x, y, z]) => `<vertex x="${x}" y="${y}" z="${z}"/>`)}</vertices>
<triangles>${lines(FACES, ([a, b, c]) => `<triangle v1="${a}" v2="${b}" v3="${c}"/>`)}</triangles>
</mesh></object></resources><build><item objectid="1"/></build></model>`),
  });

function threeDs() {
  const chunk = (id, ...parts) =>
    join(shorts(id), longs(6 + join(...parts).length), ...parts);
  const mesh = chunk(
    0x4100,
    chunk(0x4110, shorts(Z_UP.length), floats(Z_UP)),
    chunk(
      0x4120,
      shorts(FACES.length, ...FACES.flatMap((face) => [...face, 0])),
    ),
  );
  return chunk(
    0x4d4d,
    chunk(0x0002, longs(3)),
    chunk(0x3d3d, chunk(0x4000, 'pyramid\0', mesh)),
  );
}

const fbx = () => `; FBX 7.4.0 project file
FBXHeaderExtension:  {
\tFBXVersion: 7400
}
Objects:  {
\tGeometry: 1, "Geometry::shape", "Mesh" {
\t\tVertices: *15 {
\t\t\ta: ${Y_UP.flat()}
\t\t}
\t\tPolygonVertexIndex: *18 {
\t\t\ta: ${FACES.flatMap(([a, b, c]) => [a, b, ~c])}
\t\t}
\t}
\tModel: 2, "Model::pyramid", "Mesh" {
\t}
}
Connections:  {
\tC: "OO",2,0
\tC: "OO",1,2
}
`;

const CORNERS = floats(cornersOf(Y_UP));

/** `bin` and `texture` are the addresses that it gives for its files. */
const gltfJson = ({bin, texture} = {}) => ({
  asset: {version: '2.0'},
  scenes: [{nodes: [0]}],
  nodes: [{mesh: 0}],
  meshes: [{primitives: [{attributes: {POSITION: 0}, material: texture && 0}]}],
  accessors: [
    {
      bufferView: 0,
      componentType: 5126,
      count: 18,
      type: 'VEC3',
      min: [-1, 0, -1],
      max: [1, 2, 1],
    },
  ],
  bufferViews: [{buffer: 0, byteLength: CORNERS.length}],
  buffers: [{uri: bin, byteLength: CORNERS.length}],
  ...(texture && {
    materials: [
      {pbrMetallicRoughness: {baseColorTexture: {index: 0}, metallicFactor: 0}},
    ],
    textures: [{source: 0}],
    images: [{uri: texture}],
  }),
});

const gltf = (addresses) => JSON.stringify(gltfJson(addresses));

function glb(json = gltfJson(), data = CORNERS) {
  const chunk = (type, bytes, filler) => {
    const padded = join(bytes, filler.repeat(-bytes.length & 3));
    return join(longs(padded.length), type, padded);
  };
  const body = join(
    chunk('JSON', JSON.stringify(json), ' '),
    chunk('BIN\0', data, '\0'),
  );
  return join('glTF', longs(2, 12 + body.length), body);
}

// The corners as meshoptimizer's encodeGltfBuffer packs them.
const MESHOPT_CORNERS = Buffer.from(
  'oAAAAQ8888D//////////wcA/31+AH1+/4KBAIKB/wD/MAAAAP8AAAABDzzzwIB/gH+Af4B/AAABDzzzwP//////////BwAAfX7/goEAgoH/fX7//wDAAAAA/wAAAAAAAAAAAAAAAAAAAAAAAAAAAACAvwAAAAAAAIA/',
  'base64',
);

function meshoptGlb() {
  const json = gltfJson();
  const name = 'EXT_meshopt_compression';
  const {length: byteLength} = MESHOPT_CORNERS;
  json.buffers[0].extensions = {[name]: {fallback: true}};
  json.buffers.unshift({byteLength});
  json.bufferViews[0].buffer = 1;
  json.bufferViews[0].extensions = {
    [name]: {
      buffer: 0,
      byteLength,
      byteStride: 12,
      count: 18,
      mode: 'ATTRIBUTES',
    },
  };
  return glb(
    {...json, extensionsUsed: [name], extensionsRequired: [name]},
    MESHOPT_CORNERS,
  );
}

// The pyramid as Draco's encoder packs it.
const DRACO_PYRAMID = Buffer.from(
  'RFJBQ08CAgEBAAAABQYABQAAAm8BAQEQAf8AAAEACQMAAAAAAIA/AAAAAAAAgL8AAIC/AAAAAAAAgD8AAIC/AAAAAAAAgL8AAAAAAAAAQAAAAAAAAIA/AAAAAAAAgD8=',
  'base64',
);

function dracoGlb() {
  const json = gltfJson();
  const name = 'KHR_draco_mesh_compression';
  const {length: byteLength} = DRACO_PYRAMID;
  json.buffers = [{byteLength}];
  json.bufferViews = [{buffer: 0, byteLength}];
  delete json.accessors[0].bufferView;
  json.meshes[0].primitives[0].extensions = {
    [name]: {bufferView: 0, attributes: {POSITION: 0}},
  };
  return glb(
    {...json, extensionsUsed: [name], extensionsRequired: [name]},
    DRACO_PYRAMID,
  );
}

/** Files that need no other, by name. */
const PYRAMIDS = {
  'plain.obj': obj(),
  'text.stl': asciiStl(),
  'binary.stl': binaryStl(),
  'mesh.ply': ply(Y_UP, FACES),
  'cloud.ply': pointCloud(),
  'z-up.dae': dae(),
  'print.3mf': threeMf(),
  'old.3ds': threeDs(),
  'text.fbx': fbx(),
  'embedded.gltf': gltf({
    bin: `data:application/octet-stream;base64,${CORNERS.toString('base64')}`,
  }),
  'plain.glb': glb(),
  'meshopt.glb': meshoptGlb(),
  'draco.glb': dracoGlb(),
};

/** A file for `importFiles`. */
const tinyModel = (name = 'pyramid.glb') => file(name, glb());

/** The same, unlit: black at `level` 0 and white at 1. */
function flatModel(name, level) {
  const json = gltfJson();
  const baseColorFactor = [level, level, level, 1];
  json.extensionsUsed = ['KHR_materials_unlit'];
  json.materials = [
    {
      pbrMetallicRoughness: {baseColorFactor},
      extensions: {KHR_materials_unlit: {}},
    },
  ];
  json.meshes[0].primitives[0].material = 0;
  return file(name, glb(json));
}

/** Waits until the lightbox has drawn its model. */
const modelShown = ({page}) => page.getByTestId('model').waitFor();

module.exports = {
  CORNERS,
  flatModel,
  gltf,
  modelShown,
  mtl,
  obj,
  PYRAMIDS,
  tinyModel,
};
