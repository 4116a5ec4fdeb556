import {PixelRatio} from 'react-native';

import {overlaps} from '../../db';
import {visibleBox} from '../camera';
import {contains, grow} from '../geometry';
import {record} from './brushes';
import {paintItems} from './paint-items';
import {planTextures} from './texture-plan';

const MARGIN_SHARE = 0.5;

/**
 * The items that are at rest, in and around the view, recorded as two pictures:
 * behind and in front of the lifted ones. A gesture only replays them.
 */
export function createSettledLayer(stage, textures) {
  let last = null;
  let pictures = [];
  let stale = true;

  function plan(items, references) {
    const {camera, size} = stage;
    const view = visibleBox(camera, size);
    const region = grow(view, MARGIN_SHARE * Math.max(view.w, view.h));
    const near = items.filter((item) => overlaps(item, region));
    const density = camera.zoom * PixelRatio.get();
    textures.follow(planTextures(near, references, view, density));
    last = {revision: stage.revision(), references, camera, size, region, near};
  }

  function needsPlan(references) {
    const {camera, size, moving} = stage;
    if (last?.revision !== stage.revision() || last.references !== references)
      return true;
    return moving
      ? !contains(last.region, visibleBox(camera, size))
      : last.camera !== camera || last.size !== size;
  }

  function dispose() {
    pictures.forEach((picture) => picture.dispose());
    pictures = [];
  }

  return {
    dispose,
    invalidate() {
      stale = true;
    },
    /** Returns `[behind, inFront]`, recorded again only when they must be. */
    pictures(scene) {
      const items = stage.items();
      if (needsPlan(scene.references)) plan(items, scene.references);
      const liftedKey = stage.lifted.map(({id}) => id).join();
      if (!stale && last.liftedKey === liftedKey) return pictures;

      const lifted = new Set(stage.lifted.map(({id}) => id));
      const split = stage.lifted[0]?.z ?? Infinity;
      const resting = last.near.filter(({id}) => !lifted.has(id));
      dispose();
      pictures = [
        resting.filter(({z}) => z <= split),
        resting.filter(({z}) => z > split),
      ].map((part) =>
        record(last.region, (canvas) =>
          paintItems(canvas, part, {...scene, region: last.region}),
        ),
      );
      last.liftedKey = liftedKey;
      stale = false;
      return pictures;
    },
  };
}
