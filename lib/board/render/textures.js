import {forgetIdleImages} from '../../picture/skia-images';
import {visibleBox} from '../camera';
import {contains} from '../geometry';
import {createHeldImages} from './held-images';
import {densityOf} from './screenful';
import {createSheets} from './sheets';
import {planTextures, smallestSize, surroundings} from './texture-plan';

// Each announcement repaints cells, so arrivals are told together.
const announceMs = (itemCount) => 150 + itemCount / 3;
const SAVE_AFTER_MS = 1000;

const lookOf = ({image, failed, tiles}) => [
  image ?? failed,
  ...tiles.map((tile) => tile.image),
];

/** The images of a stage's references. Calls its `onChange` when `update` has news. */
export function createTextures(stage) {
  const textures = {onChange: null};
  const sheets = createSheets(stage.board().id);
  const timers = {};
  let references = new Map();
  // Thumbnails are not read while sheets, which may spare them, are on their way.
  let awaited = references;
  let smallest = smallestSize(0);
  let planned = null;
  let items = [];
  let looks = new Map();
  let news = false;
  let opening = true;
  let stopped = false;

  function announce() {
    clearTimeout(timers.announce);
    timers.announce = null;
    news = true;
    textures.onChange();
  }

  function saveLater() {
    clearTimeout(timers.save);
    // A sheet that cannot be written costs only time at the next opening.
    timers.save = setTimeout(
      () => sheets.save(() => stage.moving).catch(() => {}),
      SAVE_AFTER_MS,
    );
  }

  const held = createHeldImages(() => {
    if (stopped) return;
    saveLater();
    if (held.isLoading())
      timers.announce ??= setTimeout(announce, announceMs(items.length));
    else announce();
  });

  function needsPlan(view) {
    if (awaited) return false;
    if (!planned) return true;
    return stage.moving
      ? !contains(planned.near, view) &&
          planned.camera.zoom <= stage.camera.zoom
      : planned.camera !== stage.camera || planned.size !== stage.size;
  }

  /** Follows the camera. Returns the items that have another image than before. */
  function update() {
    const {camera, size} = stage;
    const view = visibleBox(camera, size);
    if (needsPlan(view)) {
      items = stage.items().filter(({refId}) => refId);
      const density = densityOf(camera);
      held.follow(planTextures(items, references, view, density), smallest);
      planned = {camera, size, near: surroundings(view)};
      news = true;
      opening = false;
      saveLater();
    }
    if (!news) return [];
    news = false;
    const earlier = looks;
    looks = new Map(items.map((item) => [item.id, lookOf(held.of(item))]));
    return items.filter(({id}) =>
      looks.get(id).some((part, at) => part !== earlier.get(id)?.[at]),
    );
  }

  return Object.assign(textures, {
    update,
    of: held.of,
    isOpening: () => opening,
    replan() {
      planned = null;
    },
    async setReferences(next) {
      references = next;
      awaited = next;
      const present = [...next.values()].filter(Boolean);
      smallest = smallestSize(next.size);
      await sheets.load(present, smallest).catch(() => {});
      if (stopped || awaited !== next) return;
      awaited = null;
      planned = null;
      announce();
    },
    dispose() {
      stopped = true;
      Object.values(timers).forEach(clearTimeout);
      sheets.stop();
      held.follow(new Map());
      forgetIdleImages();
    },
  });
}
