import {
  Color,
  DirectionalLight,
  HemisphereLight,
  PerspectiveCamera,
  PMREMGenerator,
  Scene,
  WebGLRenderer,
} from 'three';
import {RoomEnvironment} from 'three/examples/jsm/environments/RoomEnvironment.js';

import {FIELD_OF_VIEW} from './framing';
import {materialsOf} from './materials';

// Key, fill and rim. They turn with the camera, so that no side is in the dark.
const LIGHTS = [
  {intensity: 2.3, from: [-0.7, 0.9, 0.8]},
  {intensity: 0.45, from: [1, -0.1, 0.5]},
  {intensity: 1.2, from: [0.7, 0.6, -1]},
];

function createCamera() {
  const camera = new PerspectiveCamera(FIELD_OF_VIEW);
  LIGHTS.forEach(({intensity, from}) => {
    const light = new DirectionalLight('white', intensity);
    light.position.fromArray(from);
    camera.add(light, light.target);
  });
  return camera;
}

/** Metal shows only what it reflects, so it is given a room. */
function giveMetalsARoom(renderer, root) {
  const metals = [];
  root.traverse((part) =>
    metals.push(...materialsOf(part).filter(({metalness}) => metalness > 0)),
  );
  if (metals.length > 0) {
    const {texture} = new PMREMGenerator(renderer).fromScene(
      new RoomEnvironment(),
      0,
      0.1,
      100,
      {size: 64},
    );
    metals.forEach((material) =>
      Object.assign(material, {envMap: texture, envMapIntensity: 0.5}),
    );
  }
}

/** A model under lights, on a canvas of its own. Null where WebGL is missing. */
export function createStudio(root, {alpha = false} = {}) {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('webgl2', {antialias: true, alpha});
  if (!context) {
    return null;
  }
  const renderer = new WebGLRenderer({canvas, context});
  const camera = createCamera();
  const sky = new HemisphereLight('white', '#666666', 1);
  const scene = new Scene().add(root, camera, sky);
  let hasRoom = false;
  canvas.addEventListener('webglcontextrestored', () => {
    hasRoom = false;
  });

  return {
    canvas,
    camera,

    resize({width, height}, pixelRatio = 1) {
      renderer.setDrawingBufferSize(width, height, pixelRatio);
      camera.aspect = width / height;
    },

    /** A studio with `alpha` can be given null, for no ground. */
    draw(ground) {
      if (!hasRoom) giveMetalsARoom(renderer, root);
      hasRoom = true;
      // The model lies within 1 of the origin. Close planes keep depth precise.
      const distance = camera.position.length();
      camera.near = Math.max(0.005, (distance - 1.2) / 2);
      camera.far = distance + 2;
      camera.updateProjectionMatrix();
      scene.background = ground && new Color(ground);
      renderer.setClearAlpha(ground ? 1 : 0);
      renderer.render(scene, camera);
    },

    /** Losing the context frees all that it holds on the GPU. */
    close() {
      renderer.dispose();
      renderer.forceContextLoss();
    },
  };
}
