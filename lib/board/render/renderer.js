import {imageKey} from '../../picture/skia-images';
import {createLiveLayer} from './live-layer';
import {paintItems} from './paint-items';
import {boxOf, createRestingItems} from './resting-items';
import {createSettledLayer} from './settled-layer';
import {createTextures} from './textures';

const pictureOf = (reference) => reference && imageKey(reference, 'thumbnail');

// One that is only now read looks the same until its picture comes.
const looksDiffer = (before, after) =>
  before === undefined
    ? after === null
    : pictureOf(before) !== pictureOf(after);

/**
 * Draws a stage with `show.settled(mosaic, place)` and `show.live(picture, place)`, at
 * most once a frame and only on change.
 */
export function createRenderer(stage, colors, show) {
  const textures = createTextures(stage);
  const scene = {colors, textures, references: new Map()};
  const resting = createRestingItems(stage);
  const source = {
    ...resting,
    ground: colors.ground,
    isOpening: textures.isOpening,
    paint: (canvas, item, {density, reach}) =>
      paintItems(canvas, [item], {...scene, density, region: reach}),
  };
  const settled = createSettledLayer(stage, source, show.settled);
  const live = createLiveLayer(stage, scene, show.live);
  const damage = (items) =>
    items.forEach((item) => settled.damage(boxOf(item)));
  let frame = null;

  function draw() {
    frame = null;
    if (!stage.ready()) return;
    const {left, back} = resting.followGesture();
    damage([...left, ...back]);
    live.land(back);
    textures.update().forEach((item) => settled.refresh(boxOf(item)));
    const {current, busy} = settled.frame();
    live.frame(current);
    if (busy) frame = requestAnimationFrame(draw);
  }

  function schedule() {
    frame ??= requestAnimationFrame(draw);
  }

  function follow(step) {
    const items = stage.items();
    const {before, after} = step ?? {before: [], after: items};
    resting.include(after);
    if (!step || [...before, ...after].some(({refId}) => refId))
      textures.replan();
    if (!step) {
      if (resting.bounds()) settled.damage(resting.bounds());
      return;
    }
    const [first, ...others] = after;
    if (!before.length && !others.length && first && first === items.at(-1))
      settled.add(first, boxOf(first));
    else damage([...before, ...after]);
    live.land(after);
  }

  const subscriptions = [stage.onItems(follow), stage.subscribe(schedule)];
  textures.onChange = schedule;
  schedule();

  return {
    /** Maps a reference's id to it, or to null when it is missing. */
    setReferences(next) {
      const differs = ({refId}) =>
        looksDiffer(scene.references.get(refId), next.get(refId));
      damage(stage.items().filter(differs));
      scene.references = next;
      textures.setReferences(next);
      schedule();
    },
    stop() {
      cancelAnimationFrame(frame);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      [textures, settled, live].forEach((part) => part.dispose());
    },
  };
}
