import {selection} from '../arrange';
import {selectItems} from '../changes';
import {boxBetween} from '../geometry';
import {itemsMetBy} from '../hit-test';
import {toggleAt} from './picking';

/** Drags out a box, and adds what it meets to the selection. */
export function startMarquee(stage, from) {
  const start = stage.toBoard(from);
  const cancel = () => stage.update({marquee: null});
  return {
    move: (point) =>
      stage.update({marquee: boxBetween(start, stage.toBoard(point))}),
    end() {
      const met = itemsMetBy(stage.items(), stage.marquee);
      selectItems(stage, [...selection(stage), ...met]);
      cancel();
      stage.chooseTool('select');
    },
    cancel,
  };
}

/** What Shift does, for a hand with no keyboard. */
export const marqueeTool = {tap: toggleAt, drag: startMarquee};
