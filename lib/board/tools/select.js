import {selectItems} from '../changes';
import {openItem, togglePlaying} from '../open-item';
import {startMarquee} from './marquee';
import {startMove} from './move';
import {startPan} from './pan';
import {itemUnder, toggleAt} from './picking';
import {startResize} from './resize';
import {startRotate} from './rotate';

export const selectTool = {
  tap(stage, point, {shift}) {
    if (shift) {
      toggleAt(stage, point);
      return;
    }
    const item = itemUnder(stage, point);
    selectItems(stage, item ? [item] : []);
    if (item) togglePlaying(stage, item);
  },
  doubleTap(stage, point) {
    const item = itemUnder(stage, point);
    if (item) openItem(stage, item);
  },
  drag: (stage, from, {shift}) =>
    startRotate(stage, from, shift) ??
    startResize(stage, from) ??
    (shift
      ? startMarquee(stage, from)
      : (startMove(stage, from) ?? startPan(stage, from))),
};
