import {removeItems} from '../changes';
import {passesNear} from '../hit-test';
import {reachOf} from './picking';

function startErasing(stage, from) {
  let last = stage.toBoard(from);
  const cancel = () => stage.update({hidden: new Set()});
  return {
    move(point) {
      const [a, b, reach] = [last, stage.toBoard(point), reachOf(stage)];
      last = b;
      const crossed = stage
        .items()
        .filter(
          (item) =>
            item.type === 'stroke' &&
            !stage.hidden.has(item.id) &&
            passesNear(item, a, b, reach),
        );
      if (crossed.length === 0) return;
      stage.update({
        hidden: new Set([...stage.hidden, ...crossed.map(({id}) => id)]),
      });
    },
    end() {
      removeItems(
        stage,
        [...stage.hidden].flatMap((id) => stage.itemById(id) ?? []),
      );
      cancel();
    },
    cancel,
  };
}

/** Removes whole strokes, and nothing else. */
export const eraserTool = {
  inks: true,
  drag: startErasing,
  tap(stage, point) {
    const erasing = startErasing(stage, point);
    erasing.move(point);
    erasing.end();
  },
};
