import {edit} from '../edits';

/**
 * A drag that shows `transform(dx, dy)` in place of `items`, with the distance
 * in board units, and makes one undo step when it ends.
 */
export function dragItems(stage, items, from, transform) {
  const start = stage.toBoard(from);
  const drop = () => stage.update({lifted: []});
  return {
    move(point) {
      const {x, y} = stage.toBoard(point);
      stage.update({lifted: transform(x - start.x, y - start.y)});
    },
    end() {
      stage.dispatch(edit(items, stage.lifted));
      drop();
    },
    cancel: drop,
  };
}
