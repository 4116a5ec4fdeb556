import {connectorsOf, joined, replaceItems} from '../changes';

/**
 * A drag that shows `transform(dx, dy)` in place of `items`, with the distance
 * in board units, and makes one undo step when it ends.
 */
export function dragItems(stage, items, from, transform) {
  const start = stage.toBoard(from);
  const connectors = connectorsOf(stage, items);
  const drop = () => stage.update({lifted: []});
  return {
    move(point) {
      const {x, y} = stage.toBoard(point);
      const moved = transform(x - start.x, y - start.y);
      stage.update({lifted: joined(stage, moved, connectors)});
    },
    end() {
      // A write that failed during the drag may have taken its items away.
      if (stage.lifted.every(({id}) => stage.itemById(id)))
        replaceItems(stage, stage.lifted);
      drop();
    },
    cancel: drop,
  };
}
