import {
  mdiFitToScreenOutline,
  mdiMinus,
  mdiPlus,
  mdiRedo,
  mdiSelectAll,
  mdiSelectOff,
  mdiUndo,
} from '@mdi/js';

import {carry, fit} from '../camera';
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
  deselect: {
    icon: mdiSelectOff,
    keys: ['Escape', 'v'],
    run: selecting(() => []),
  },
};
