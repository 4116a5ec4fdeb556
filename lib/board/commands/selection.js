import {
  mdiArrangeBringForward,
  mdiArrangeBringToFront,
  mdiArrangeSendBackward,
  mdiArrangeSendToBack,
  mdiArrowDown,
  mdiArrowExpand,
  mdiArrowLeft,
  mdiArrowRight,
  mdiArrowUp,
  mdiContentCopy,
  mdiEyedropperVariant,
  mdiFormatColorFill,
  mdiGroup,
  mdiPencilOutline,
  mdiPlayPause,
  mdiTrashCanOutline,
  mdiUngroup,
  mdiViewDashboardOutline,
} from '@mdi/js';

import {
  duplicate,
  group,
  hasParts,
  movable,
  nudge,
  pack,
  recolour,
  remove,
  restack,
  selection,
  ungroup,
} from '../arrange';
import {isClip, openItem, togglePlaying} from '../open-item';
import {placePalette} from '../place';
import {backward, forward, toBack, toFront} from '../z-order';

const NUDGE = 4;

const hasAny = (stage) => stage.board().selection.length;
const hasMovable = (stage) => movable(stage).length;

/** For a command on a selection of one item, which must pass `test(stage, item)`. */
const onLone = (test, run) => ({
  enabled: (stage) => hasAny(stage) === 1 && test(stage, selection(stage)[0]),
  run: (stage) => run(stage, selection(stage)[0]),
});

const stacking = (icon, key, reorder) => ({
  icon,
  keys: [key],
  enabled: hasAny,
  run: restack(reorder),
});

const nudging = (icon, key, across, down) => ({
  icon,
  keys: [key],
  enabled: hasMovable,
  run: nudge(across * NUDGE, down * NUDGE),
});

const paletteOf = (stage, item) => stage.referenceOf(item)?.palette ?? [];

export const SELECTION_COMMANDS = {
  open: {
    icon: mdiArrowExpand,
    ...onLone((stage, item) => stage.referenceOf(item), openItem),
  },
  edit: {
    icon: mdiPencilOutline,
    keys: ['Enter'],
    ...onLone((_, {type}) => type === 'note' || type === 'palette', openItem),
  },
  play: {
    icon: mdiPlayPause,
    keys: [' '],
    active: (stage) => stage.board().selection.includes(stage.playing),
    ...onLone(isClip, togglePlaying),
  },
  takePalette: {
    icon: mdiEyedropperVariant,
    ...onLone(
      (stage, item) => paletteOf(stage, item).length,
      (stage, item) =>
        placePalette(stage, paletteOf(stage, item), {beside: item}),
    ),
  },
  recolour: {
    icon: mdiFormatColorFill,
    enabled: (stage) => selection(stage).some(({strokeColor}) => strokeColor),
    run: (stage) =>
      stage.update({
        sheet: {
          name: 'colour',
          initial: selection(stage).find(({strokeColor}) => strokeColor)
            .strokeColor,
          onPick: (colour) => recolour(stage, colour),
        },
      }),
  },
  duplicate: {
    icon: mdiContentCopy,
    keys: ['mod+d'],
    enabled: hasMovable,
    run: duplicate,
  },
  remove: {
    icon: mdiTrashCanOutline,
    keys: ['Delete', 'Backspace'],
    enabled: hasAny,
    run: remove,
  },
  group: {icon: mdiGroup, keys: ['mod+g'], enabled: hasParts, run: group},
  ungroup: {
    icon: mdiUngroup,
    keys: ['mod+shift+g'],
    enabled: (stage) => selection(stage).some(({groupId}) => groupId),
    run: ungroup,
  },
  pack: {
    icon: mdiViewDashboardOutline,
    keys: ['mod+p'],
    enabled: hasParts,
    run: pack,
  },
  toFront: stacking(mdiArrangeBringToFront, ']', toFront),
  forward: stacking(mdiArrangeBringForward, 'mod+]', forward),
  backward: stacking(mdiArrangeSendBackward, 'mod+[', backward),
  toBack: stacking(mdiArrangeSendToBack, '[', toBack),
  left: nudging(mdiArrowLeft, 'ArrowLeft', -1, 0),
  up: nudging(mdiArrowUp, 'ArrowUp', 0, -1),
  down: nudging(mdiArrowDown, 'ArrowDown', 0, 1),
  right: nudging(mdiArrowRight, 'ArrowRight', 1, 0),
};
