import {Group} from 'three';
import {OrbitControls} from 'three/examples/jsm/controls/OrbitControls.js';

import {MediaError} from '../../media-error';
import {readUrl} from '../assets';
import {homePose} from './framing';
import {loadModel} from './load-model';
import {createStudio} from './studio';

const MAX_PIXEL_RATIO = 2;
const ORBIT_STEP = Math.PI / 12;
const PAN_STEP_PIXELS = 40;
const ZOOM_STEP = 0.8;
// The lightbox's bars float over the top and the bottom.
const BAR_PIXELS = 170;

const flipped = ([x, y, z]) => [-x, y, z];

async function loadFromUrls({format, url, sideFiles}) {
  const sides = sideFiles.map(async (side) => ({
    name: side.name,
    bytes: await readUrl(side.url),
  }));
  const [bytes, ...files] = await Promise.all([readUrl(url), ...sides]);
  return loadModel(format, bytes, files);
}

/** Fills the page with a model to orbit. It draws only after a change. */
export async function openViewer({look: firstLook, ...file}) {
  const {root, outline, missingFiles} = await loadFromUrls(file);
  const mirror = new Group().add(root);
  const studio = createStudio(mirror);
  if (!studio) {
    throw new MediaError('no-webgl');
  }
  const {canvas, camera} = studio;
  document.body.append(canvas);
  const controls = Object.assign(new OrbitControls(camera, canvas), {
    minDistance: 0.05,
    maxDistance: 60,
    zoomToCursor: true,
  });
  let look = {};
  let atHome = true;
  let frame = null;

  function draw() {
    cancelAnimationFrame(frame);
    frame = null;
    studio.draw(look.ground);
  }

  function drawSoon() {
    frame ??= requestAnimationFrame(draw);
  }

  // Poses are those of the model as it is, whether or not it is shown mirrored.
  const asShown = (point) => (look.mirror ? flipped(point) : point);
  const getPose = () => ({
    position: asShown(camera.position.toArray()),
    target: asShown(controls.target.toArray()),
  });

  function setPose({position, target}, home) {
    camera.position.fromArray(asShown(position));
    controls.target.fromArray(asShown(target));
    controls.update();
    atHome = home;
    drawSoon();
  }

  function reset() {
    const height = Math.max(0.6, 1 - (2 * BAR_PIXELS) / window.innerHeight);
    setPose(homePose(outline, camera.aspect, {width: 0.86, height}), true);
  }

  function fitPage() {
    studio.resize(
      {width: window.innerWidth || 1, height: window.innerHeight || 1},
      Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO),
    );
    if (atHome) reset();
    // At once, since a resized canvas is blank.
    draw();
  }

  function setLook(next) {
    const pose = getPose();
    look = next;
    mirror.scale.x = look.mirror ? -1 : 1;
    canvas.style.filter = look.grayscale ? 'grayscale(1)' : '';
    document.documentElement.style.background = look.ground;
    setPose(pose, atHome);
  }

  controls.addEventListener('change', () => {
    atHome = false;
    drawSoon();
  });
  canvas.addEventListener('webglcontextrestored', drawSoon);
  window.addEventListener('resize', fitPage);
  window.addEventListener('pagehide', (e) => e.persisted || studio.close());
  reset();
  setLook(firstLook);
  fitPage();

  return {
    missingFiles,
    commands: {
      setLook,
      reset,
      // `x` and `y` are -1, 0 or 1: a short drag to the right and down.
      orbit({x, y}) {
        controls.rotateLeft(x * ORBIT_STEP);
        controls.rotateUp(y * ORBIT_STEP);
      },
      pan: ({x, y}) => controls.pan(x * PAN_STEP_PIXELS, y * PAN_STEP_PIXELS),
      zoom: ({steps}) => controls.dollyIn(ZOOM_STEP ** steps),
      getView: () => ({
        ...getPose(),
        aspect: camera.aspect,
        ground: look.ground,
      }),
    },
  };
}
