import {boxOnScreen} from '../../lib/board/camera';
import {runCommand} from '../../lib/board/commands';
import {centreOf} from '../../lib/board/geometry';
import {createPointers} from '../../lib/board/pointers';
import {listBoardItems} from '../../lib/db';

/** Works a stage as a hand does. Points are the canvas's; `how` is {stylus, shift}. */
export function handOn(stage) {
  const pointers = createPointers(stage);
  function drag([from, ...through], how) {
    pointers.down([{id: 0, ...from}], how);
    through.forEach((point) => pointers.move([{id: 0, ...point}]));
    pointers.up([{id: 0}]);
  }
  return {
    pointers,
    drag,
    dragBy: ({x, y}, dx, dy, how) =>
      drag(
        [0, 0.5, 1].map((share) => ({x: x + dx * share, y: y + dy * share})),
        how,
      ),
    tap: (point, how) => drag([point], how),
    press: (...names) => names.forEach((name) => runCommand(name, stage)),
    middleOf: (item) => centreOf(boxOnScreen(stage.camera, stage.size, item)),
  };
}

export const written = () =>
  new Promise((resolve) => {
    setTimeout(resolve);
  });

// SQLite parses the last digit of a long fraction in its own way.
const near = (item) =>
  Object.fromEntries(
    Object.entries(item).map(([key, value]) => [
      key,
      typeof value === 'number' ? expect.closeTo(value, 6) : value,
    ]),
  );

export async function expectSaved(stage) {
  await written();
  expect(await listBoardItems(stage.board().id)).toEqual(
    stage.items().map(near),
  );
}
