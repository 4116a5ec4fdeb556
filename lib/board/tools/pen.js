import {addItems} from '../changes';
import {distance} from '../geometry';
import {spanning} from '../items';
import {inkOf} from '../pen';
import {dragDraft} from './drag-draft';

// In screen points. Closer samples add only the hand's tremor.
const SAMPLE_GAP = 2;

const strokeThrough = (stage, points) => ({
  type: 'stroke',
  ...inkOf(stage),
  ...spanning(points),
});

export const penTool = {
  inks: true,
  dragFrom: 1,
  tap: (stage, point) =>
    addItems(stage, [strokeThrough(stage, [stage.toBoard(point)])]),
  drag(stage, from) {
    const samples = [stage.toBoard(from)];
    const extend = (point) => {
      const stroke = strokeThrough(stage, [...samples, point]);
      if (distance(point, samples.at(-1)) * stage.camera.zoom >= SAMPLE_GAP)
        samples.push(point);
      return stroke;
    };
    return dragDraft(stage, extend, (stroke) => addItems(stage, [stroke]));
  },
};
