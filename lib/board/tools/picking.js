import {withGroups} from '../changes';
import {select} from '../edits';
import {itemAround} from '../hit-test';

const REACH = 10;

/** How far from a line a pointer still takes it, in board units. */
export const reachOf = (stage) => REACH / stage.camera.zoom;

export const itemUnder = (stage, point, items = stage.items()) =>
  itemAround(items, stage.toBoard(point), reachOf(stage));

/** Adds the item under a point to the selection, or takes it out. */
export function toggleAt(stage, point) {
  const item = itemUnder(stage, point);
  if (!item) return;
  const {selection} = stage.board();
  const ids = new Set(withGroups(stage, [item]));
  const rest = selection.filter((id) => !ids.has(id));
  stage.dispatch(
    select(selection.includes(item.id) ? rest : [...rest, ...ids]),
  );
}
