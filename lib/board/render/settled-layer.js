import {visibleBox} from '../camera';
import {contains, grow} from '../geometry';
import {createRaster} from './raster';
import {areaOf, densityOf, placeOf, mosaicOf} from './screenful';

const SLICE_MS = {opening: 50, resting: 10, moving: 5};
const PROGRESS_MS = 250;
// A frame that has painted for longer leaves the showing to the next.
const LIGHT_WORK_MS = 4;
const BACKDROP_SHARE = 1 / 4;
// Zoomed out further than this, a gesture would need too many sharp cells.
const SHARP_DOWN_TO = 0.7;

/**
 * The items at rest, as a sharp raster of the view and a coarse backdrop of its
 * surroundings. A gesture only moves the picture, until that would bare an edge.
 */
export function createSettledLayer(stage, source, show) {
  const sharp = createRaster(source);
  const backdrop = createRaster(source);
  let shown = null;
  let placedFor = null;
  let changedAt = null;
  let opening = true;

  function compose(wanted) {
    const {camera, size} = stage;
    const area = areaOf(stage);
    const whole = wanted !== undefined && sharp.isPainted(wanted);
    if (whole) sharp.dropFormer();
    const cells = [
      ...(whole ? [] : backdrop.cellsToShow(area)),
      ...sharp.cellsToShow(area, {evenWrong: true}),
    ];
    const mosaic = mosaicOf(stage, cells, whole ? null : source.ground);
    show(mosaic);
    shown?.mosaic.dispose();
    shown = {camera, size, area, mosaic, whole};
    placedFor = camera;
    changedAt = null;
    sharp.trim(area);
  }

  function coversView() {
    const seen = source.filledPart(visibleBox(stage.camera, stage.size));
    return shown?.size === stage.size && (!seen || contains(shown.area, seen));
  }

  /** Returns whether it has more to paint. */
  function workOnBackdrop(deadline, inView) {
    const area = areaOf(stage);
    const around = grow(area, Math.max(area.w, area.h));
    const wanted = source.filledPart(around);
    if (!inView && (!wanted || contains(area, wanted))) return false;
    const density = densityOf(stage.camera) * BACKDROP_SHARE;
    if (Math.abs(Math.log2(backdrop.density / density)) > 1) {
      backdrop.setDensity(density);
    }
    if (backdrop.work(wanted, deadline) && inView)
      changedAt ??= performance.now();
    backdrop.trim(around);
    if (backdrop.isPending(wanted)) return true;
    backdrop.dropFormer();
    return false;
  }

  /** Paints the view's sharp cells. `wanted` is undefined when they can't follow. */
  function workOnSharp(deadline) {
    const {camera, moving} = stage;
    const density = densityOf(camera);
    if (sharp.density !== density && !(moving && shown))
      sharp.setDensity(density);
    const follows = density >= sharp.density * SHARP_DOWN_TO;
    const wanted = follows ? source.filledPart(areaOf(stage)) : undefined;
    if (sharp.work(wanted, deadline) || (!moving && shown?.camera !== camera))
      changedAt ??= performance.now();
    return {follows, wanted, ready: !sharp.isPending(wanted)};
  }

  /** Shows what has changed when that is `due`, and else moves what is shown. */
  function present(wanted, due) {
    const showsChange =
      changedAt !== null &&
      (due || performance.now() - changedAt > PROGRESS_MS);
    if (showsChange || !coversView()) compose(wanted);
    else if (placedFor !== stage.camera) {
      show(shown.mosaic, placeOf(shown, stage.camera));
      placedFor = stage.camera;
    }
  }

  /** One frame's work. Returns whether the view is `current`, and if it is `busy`. */
  function frame() {
    const resting = opening ? SLICE_MS.opening : SLICE_MS.resting;
    const start = performance.now();
    const deadline = start + (stage.moving ? SLICE_MS.moving : resting);

    const {follows, wanted, ready} = workOnSharp(deadline);
    const needsBackdrop =
      !follows && !(shown.whole && source.fitsIn(shown.area));
    const waitsToShow = changedAt !== null && !needsBackdrop;
    const more =
      ready &&
      (needsBackdrop || !stage.moving) &&
      (waitsToShow || workOnBackdrop(deadline, needsBackdrop));
    const light = performance.now() - start < LIGHT_WORK_MS;
    present(wanted, ready && (light || needsBackdrop));

    if (ready && !source.isOpening()) opening = false;
    const done = ready && changedAt === null;
    return {current: done && follows, busy: !done || more};
  }

  const both =
    (method) =>
    (...args) =>
      [sharp, backdrop].forEach((raster) => raster[method](...args));

  return {
    frame,
    add: both('add'),
    damage: both('damage'),
    refresh: both('refresh'),
    dispose() {
      both('dispose')();
      shown?.mosaic.dispose();
    },
  };
}
