import {
  mdiFitToScreenOutline,
  mdiMinus,
  mdiPlus,
  mdiRedo,
  mdiSelectAll,
  mdiSelectOff,
  mdiSkipNextOutline,
  mdiSkipPreviousOutline,
  mdiUndo,
} from '@mdi/js';

import {carry, fit, reveal} from '../camera';
import {selectItems} from '../changes';
import {redo, undo} from '../edits';
import {extentOf} from '../items';

const ZOOM_STEP = Math.SQRT2;

const zoomBy = (factor) => (stage) => {
  const {camera, size} = stage;
  const middle = {x: size.width / 2, y: size.height / 2};
  stage.look(carry(camera, size, middle, middle, factor));
};

const selecting = (itemsOf) => (stage) => {
  stage.chooseTool('select');
  selectItems(stage, itemsOf(stage));
};

/** Goes through the items and groups in drawing order, for those who cannot point. */
const stepping = (icon, key, step) => ({
  icon,
  keys: [key],
  enabled: (stage) => stage.items().length,
  run: selecting((stage) => {
    const stops = [
      ...new Map(
        stage.items().map((item) => [item.groupId ?? item.id, item]),
      ).values(),
    ];
    const selected = new Set(stage.board().selection);
    const at = stops.findIndex(({id}) => selected.has(id));
    const item = stops.at(
      at < 0 ? Math.min(step, 0) : (at + step) % stops.length,
    );
    stage.look(reveal(stage.camera, stage.size, extentOf(item)));
    return [item];
  }),
});

export const BOARD_COMMANDS = {
  undo: {
    icon: mdiUndo,
    keys: ['mod+z'],
    enabled: (stage) => stage.board().past.length,
    run: (stage) => stage.dispatch(undo()),
  },
  redo: {
    icon: mdiRedo,
    keys: ['mod+shift+z', 'mod+y'],
    enabled: (stage) => stage.board().future.length,
    run: (stage) => stage.dispatch(redo()),
  },
  zoomIn: {icon: mdiPlus, keys: ['+', '='], run: zoomBy(ZOOM_STEP)},
  zoomOut: {icon: mdiMinus, keys: ['-'], run: zoomBy(1 / ZOOM_STEP)},
  fit: {
    icon: mdiFitToScreenOutline,
    keys: ['0'],
    run: (stage) => stage.look(fit(stage.size, stage.items().map(extentOf))),
  },
  selectAll: {
    icon: mdiSelectAll,
    keys: ['mod+a'],
    run: selecting((stage) => stage.items()),
  },
  selectNext: stepping(mdiSkipNextOutline, '.', 1),
  selectPrevious: stepping(mdiSkipPreviousOutline, ',', -1),
  deselect: {
    icon: mdiSelectOff,
    keys: ['Escape', 'v'],
    run: selecting(() => []),
  },
};
