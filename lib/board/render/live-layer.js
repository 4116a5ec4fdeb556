import {visibleBox} from '../camera';
import {overlayOf} from '../overlay';
import {record} from './brushes';
import {paintItems} from './paint-items';
import {paintSelection} from './paint-selection';
import {fewEnough} from './resting-items';
import {densityOf} from './screenful';

// A view with nothing in it would still be blended into every frame.
const OUT_OF_SIGHT = {x: 0, y: 0, scale: 0};

/**
 * What changes with each move of a pointer, on a view of its own: the lifted
 * items, the stroke being drawn and the selection.
 */
export function createLiveLayer(stage, scene, show) {
  // Dropped items stay here until the settled layer shows them.
  const landing = new Set();
  let picture = null;
  let drawnFrom = null;

  function paint(canvas, items) {
    const {camera, size} = stage;
    const region = visibleBox(camera, size);
    canvas.save();
    canvas.scale(camera.zoom, camera.zoom);
    canvas.translate(-region.x, -region.y);
    const density = densityOf(camera);
    paintItems(canvas, items, {...scene, density, region, lifted: true});
    canvas.restore();
    paintSelection(canvas, overlayOf(stage), scene.colors);
  }

  return {
    land: (items) => fewEnough(items).forEach(({id}) => landing.add(id)),

    frame(settledIsCurrent) {
      if (settledIsCurrent) landing.clear();
      const {camera, size, lifted, draft, marquee, hidden} = stage;
      lifted.forEach(({id}) => landing.delete(id));
      const items = [
        ...[...landing]
          .filter((id) => !hidden.has(id))
          .flatMap((id) => stage.itemById(id) ?? []),
        ...fewEnough(lifted),
        ...(draft ? [draft] : []),
      ];
      const board = stage.board();
      const blank = !items.length && !board.selection.length && !marquee;
      const from = blank
        ? []
        : [
            camera,
            size,
            board,
            lifted,
            draft,
            marquee,
            landing.size,
            scene.references,
          ];
      const same = (value, at) => value === drawnFrom[at];
      if (from.length === drawnFrom?.length && from.every(same)) return;
      drawnFrom = from;

      const whole = {x: 0, y: 0, w: size.width, h: size.height};
      const next = record(whole, (canvas) => paint(canvas, items));
      show(next, blank ? OUT_OF_SIGHT : undefined);
      picture?.dispose();
      picture = next;
    },

    dispose: () => picture?.dispose(),
  };
}
