import {forgetIdleImages} from '../../picture/skia-images';
import {visibleBox} from '../camera';
import {contains} from '../geometry';
import {createHeldImages} from './held-images';
import {densityOf} from './screenful';
import {createSheets} from './sheets';
import {planTextures, smallestSize, surroundings} from './texture-plan';

// Each announcement repaints cells, so arrivals are told together.
const announceMs = (itemCount) => 150 + itemCount / 3;

const lookOf = ({image, failed, tiles}) => [
  image ?? failed,
  ...tiles.map((tile) => tile.image),
];

/** The images of a stage's references. Calls its `onChange` when `update` has news. */
export function createTextures(stage) {
  const textures = {onChange: null};
  const sheets = createSheets(stage.board().id);
  let timer = null;
  let references = null;
  let planned = null;
  let items = [];
  let looks = new Map();
  let news = false;
  let stopped = false;

  function announce() {
    clearTimeout(timer);
    timer = null;
    news = true;
    textures.onChange();
  }

  const held = createHeldImages(sheets, () => {
    if (stopped) return;
    if (held.isLoading())
      timer ??= setTimeout(announce, announceMs(items.length));
    else announce();
  });

  function needsPlan(view) {
    if (!references) return false;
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
      held.follow(
        planTextures(items, references, view, density),
        smallestSize(references.size),
      );
      planned = {camera, size, near: surroundings(view)};
      news = true;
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
    isOpening: () => !planned || held.isLoading(),
    replan() {
      planned = null;
    },
    setReferences(next) {
      references = next;
      planned = null;
      sheets.plan([...next.values()].filter(Boolean), smallestSize(next.size));
    },
    dispose() {
      stopped = true;
      clearTimeout(timer);
      sheets.stop();
      held.follow(new Map());
      forgetIdleImages();
    },
  });
}
