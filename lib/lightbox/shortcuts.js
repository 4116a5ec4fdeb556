/**
 * `shown` is the key's cap, and the string `commands.<command>` its label. Only
 * a command that `repeats` goes on while its key is held: Delete must not.
 */
export const SHORTCUTS = [
  {command: 'previous', keys: ['ArrowLeft'], shown: '←', repeats: true},
  {command: 'next', keys: ['ArrowRight'], shown: '→', repeats: true},
  {command: 'zoomIn', keys: ['+', '='], shown: '+', repeats: true},
  {command: 'zoomOut', keys: ['-', '_'], shown: '−', repeats: true},
  {command: 'zoomToFit', keys: ['0'], shown: '0'},
  {command: 'zoomToPixels', keys: ['1'], shown: '1'},
  {command: 'info', keys: ['i'], shown: 'I'},
  {command: 'favourite', keys: ['f'], shown: 'F'},
  {command: 'edit', keys: ['e'], shown: 'E'},
  {command: 'grayscale', keys: ['g'], shown: 'G'},
  {command: 'mirror', keys: ['m'], shown: 'M'},
  {command: 'toggleControls', keys: ['h'], shown: 'H'},
  {command: 'play', keys: [' '], shown: 'Space'},
  {command: 'stepBack', keys: [','], shown: ',', repeats: true},
  {command: 'stepForward', keys: ['.'], shown: '.', repeats: true},
  {command: 'remove', keys: ['Delete', 'Backspace'], shown: 'Delete'},
  {command: 'shortcuts', keys: ['?'], shown: '?'},
  // Esc goes to whichever layer is on top, so it is only listed here.
  {command: 'close', keys: [], shown: 'Esc'},
];

export const keyMap = (run) =>
  Object.fromEntries(
    SHORTCUTS.flatMap(({command, keys, repeats}) =>
      keys.map((key) => [
        key,
        ({repeat}) => (repeats || !repeat) && run(command),
      ]),
    ),
  );
