import {MeshoptDecoder} from 'three/examples/jsm/libs/meshopt_decoder.module.js';
import {DRACOLoader} from 'three/examples/jsm/loaders/DRACOLoader.js';
import {GLTFLoader} from 'three/examples/jsm/loaders/GLTFLoader.js';

import {MediaError} from '../../media-error';
import {readAsset} from '../assets';
import {cutOff, hasText, viewOf} from '../formats/bytes';
import {isEmbedded} from './side-files';

const GLB_JSON_START = 20;

function jsonOf(bytes) {
  const parse = (part) => JSON.parse(new TextDecoder().decode(part));
  if (!hasText(bytes, 'glTF')) {
    return parse(bytes);
  }
  const view = viewOf(bytes);
  if (view.getUint32(8, true) > bytes.length) {
    throw cutOff();
  }
  const end = GLB_JSON_START + view.getUint32(12, true);
  return parse(bytes.subarray(GLB_JSON_START, end));
}

const external = (entries = []) =>
  entries.filter(({uri}) => uri && !isEmbedded(uri));

function checkBuffers({buffers}, files) {
  // A meshopt file may name an uncompressed copy, which is never read.
  const needed = external(buffers).filter(
    ({extensions = {}}) => !Object.values(extensions).some((e) => e.fallback),
  );
  needed.forEach(({uri, byteLength}) => {
    const bytes = files.bytesOf(uri);
    if (!bytes) {
      throw new MediaError('side-file-missing', {name: uri});
    }
    if (bytes.length < byteLength) {
      throw cutOff();
    }
  });
}

let dracoUrls;

async function createDracoLoader() {
  const urlOf = async (name) =>
    URL.createObjectURL(new Blob([await readAsset(name)]));
  dracoUrls ??= {js: await urlOf('draco.js'), wasm: await urlOf('draco.wasm')};
  return new DRACOLoader().setDecoderPath(dracoUrls).setWorkerLimit(1);
}

// three.js no longer reads this older kind of material, which many downloads
// still have. Its colour and texture carry over.
const specularGlossiness = ({json}) => ({
  name: 'KHR_materials_pbrSpecularGlossiness',
  beforeRoot() {
    json.materials?.forEach((material) => {
      const older = material.extensions?.[this.name];
      material.pbrMetallicRoughness ??= older && {
        baseColorFactor: older.diffuseFactor,
        baseColorTexture: older.diffuseTexture,
        metallicFactor: 0,
        roughnessFactor: 0.7,
      };
    });
  },
});

// Without a loader for them, KTX2 textures would fail the whole model.
const ktx2AsMissing = () => ({
  name: 'KHR_texture_basisu',
  loadTexture: () => null,
});

// The format's default material is bare metal, which hides a form.
const noDefaultMetal = (parser) => ({
  name: 'default_material',
  beforeRoot() {
    const {json} = parser;
    json.materials ??= [];
    const plain = {metallicFactor: 0, roughnessFactor: 0.7};
    const index = json.materials.push({pbrMetallicRoughness: plain}) - 1;
    json.meshes
      ?.flatMap(({primitives}) => primitives)
      .forEach((primitive) => {
        primitive.material ??= index;
      });
  },
});

export const gltf = {
  names(bytes) {
    const {buffers, images} = jsonOf(bytes);
    return [...external(buffers), ...external(images)].map(({uri}) => uri);
  },

  async parse(buffer, files) {
    const json = jsonOf(new Uint8Array(buffer));
    checkBuffers(json, files);
    const draco = json.extensionsUsed?.includes('KHR_draco_mesh_compression')
      ? await createDracoLoader()
      : null;
    try {
      const {scene} = await new GLTFLoader(files.manager)
        .setDRACOLoader(draco)
        .setMeshoptDecoder(MeshoptDecoder)
        .register(specularGlossiness)
        .register(ktx2AsMissing)
        .register(noDefaultMetal)
        .parseAsync(buffer, '');
      return scene;
    } finally {
      draco?.dispose();
    }
  },
};
