// A command is {icon, keys, enabled(stage), active(stage), run(stage)}. Its label
// is `commands.<name>` in strings.json, and every one has a button.
import {BOARD_COMMANDS} from './board';
import {SELECTION_COMMANDS} from './selection';
import {TOOL_COMMANDS} from './tools';

export const COMMANDS = {
  ...BOARD_COMMANDS,
  ...TOOL_COMMANDS,
  ...SELECTION_COMMANDS,
};

export const isEnabled = (name, stage) =>
  Boolean(COMMANDS[name].enabled?.(stage) ?? true);

/** `point` is where on the canvas its button was dragged to, if it was. */
export function runCommand(name, stage, point) {
  // Not during a drag, whose items could be undone from under it.
  if (!stage.ready() || stage.dragging() || !isEnabled(name, stage)) return;
  if (stage.typing) stage.update({typing: null});
  COMMANDS[name].run(stage, point);
  stage.settle();
}

export const shortcutsOf = (stage) =>
  Object.fromEntries(
    Object.entries(COMMANDS).flatMap(([name, {keys = []}]) =>
      keys.map((key) => [key, () => runCommand(name, stage)]),
    ),
  );
