/** `shown` is the key's cap, and the string `commands.<command>` its label. */
export const SHORTCUTS = [
  {command: 'previous', keys: ['ArrowLeft'], shown: '←'},
  {command: 'next', keys: ['ArrowRight'], shown: '→'},
  {command: 'zoomIn', keys: ['+', '='], shown: '+'},
  {command: 'zoomOut', keys: ['-', '_'], shown: '−'},
  {command: 'zoomToFit', keys: ['0'], shown: '0'},
  {command: 'zoomToPixels', keys: ['1'], shown: '1'},
  {command: 'info', keys: ['i'], shown: 'I'},
  {command: 'favourite', keys: ['f'], shown: 'F'},
  {command: 'edit', keys: ['e'], shown: 'E'},
  {command: 'grayscale', keys: ['g'], shown: 'G'},
  {command: 'mirror', keys: ['m'], shown: 'M'},
  {command: 'toggleControls', keys: ['h'], shown: 'H'},
  {command: 'play', keys: [' '], shown: 'Space'},
  {command: 'stepBack', keys: [','], shown: ','},
  {command: 'stepForward', keys: ['.'], shown: '.'},
  {command: 'remove', keys: ['Delete', 'Backspace'], shown: 'Delete'},
  {command: 'shortcuts', keys: ['?'], shown: '?'},
  // Esc goes to whichever layer is on top, so it is only listed here.
  {command: 'close', keys: [], shown: 'Esc'},
];

export const keyMap = (run) =>
  Object.fromEntries(
    SHORTCUTS.flatMap(({command, keys}) =>
      keys.map((key) => [key, () => run(command)]),
    ),
  );
