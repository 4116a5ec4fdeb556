import {select} from '../edits';
import {itemAt} from '../geometry';
import {startMove} from './move';
import {startPan} from './pan';
import {startResize} from './resize';

/**
 * A tool says what one pointer does. `drag` returns `{move, end, cancel}`.
 * Points are in the canvas's own coordinates.
 */
export const selectTool = {
  tap(stage, point) {
    const item = itemAt(stage.items(), stage.toBoard(point));
    stage.dispatch(select(item ? [item.id] : []));
  },
  drag: (stage, from) =>
    startResize(stage, from) ?? startMove(stage, from) ?? startPan(stage, from),
};
