// A command's button, shortcuts and effect, in one place. Its label is
// `commands.<name>` in strings.json.
import {
  mdiFitToScreenOutline,
  mdiMinus,
  mdiPlus,
  mdiRedo,
  mdiTrashCanOutline,
  mdiUndo,
} from '@mdi/js';

import {carry, fit} from './camera';
import {edit, redo, undo} from './edits';
import {selectedItems} from './open-board';

const ZOOM_STEP = Math.SQRT2;

const zoomBy = (factor) => (stage) => {
  const {camera, size} = stage;
  const middle = {x: size.width / 2, y: size.height / 2};
  stage.look(carry(camera, size, middle, middle, factor));
};

export const COMMANDS = {
  undo: {
    icon: mdiUndo,
    keys: ['mod+z'],
    enabled: ({past}) => past.length > 0,
    run: (stage) => stage.dispatch(undo()),
  },
  redo: {
    icon: mdiRedo,
    keys: ['mod+shift+z', 'mod+y'],
    enabled: ({future}) => future.length > 0,
    run: (stage) => stage.dispatch(redo()),
  },
  remove: {
    icon: mdiTrashCanOutline,
    keys: ['Delete', 'Backspace'],
    enabled: ({selection}) => selection.length > 0,
    run: (stage) => stage.dispatch(edit(selectedItems(stage.board()), [])),
  },
  zoomIn: {icon: mdiPlus, keys: ['+', '='], run: zoomBy(ZOOM_STEP)},
  zoomOut: {icon: mdiMinus, keys: ['-'], run: zoomBy(1 / ZOOM_STEP)},
  fit: {
    icon: mdiFitToScreenOutline,
    keys: ['0'],
    run: (stage) => stage.look(fit(stage.size, stage.items())),
  },
};

export const isEnabled = (name, board) =>
  COMMANDS[name].enabled?.(board) ?? true;

export function runCommand(name, stage) {
  // Not during a drag, whose items could be undone from under it.
  const idle = stage.ready() && stage.lifted.length === 0;
  if (!idle || !isEnabled(name, stage.board())) return;
  COMMANDS[name].run(stage);
  stage.settle();
}

export const shortcutsOf = (stage) =>
  Object.fromEntries(
    Object.entries(COMMANDS).flatMap(([name, {keys}]) =>
      keys.map((key) => [key, () => runCommand(name, stage)]),
    ),
  );
