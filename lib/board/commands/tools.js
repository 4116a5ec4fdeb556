import {
  mdiArrowTopRight,
  mdiBrush,
  mdiEllipseOutline,
  mdiEraser,
  mdiNoteOutline,
  mdiPaletteOutline,
  mdiRectangleOutline,
  mdiSelectDrag,
  mdiSlashForward,
  mdiVectorLine,
} from '@mdi/js';

import {selectItems} from '../changes';
import {placeNote} from '../place';

/** Takes up a tool, or puts it down for the one named `otherwise`. */
const toggle = (name, icon, key, otherwise = 'select') => ({
  icon,
  keys: [key],
  active: (stage) => stage.tool === name,
  run(stage) {
    if (name !== 'marquee') selectItems(stage, []);
    stage.chooseTool(stage.tool === name ? otherwise : name);
  },
});

export const TOOL_COMMANDS = {
  marquee: toggle('marquee', mdiSelectDrag, 'm'),
  pen: toggle('pen', mdiBrush, 'p'),
  eraser: toggle('eraser', mdiEraser, 'e', 'pen'),
  rectangle: toggle('rectangle', mdiRectangleOutline, 'r'),
  ellipse: toggle('ellipse', mdiEllipseOutline, 'o'),
  line: toggle('line', mdiSlashForward, 'l'),
  arrow: toggle('arrow', mdiArrowTopRight, 'a'),
  connector: toggle('connector', mdiVectorLine, 'c'),
  note: {icon: mdiNoteOutline, keys: ['n'], run: placeNote},
  palette: {
    icon: mdiPaletteOutline,
    run: (stage, point) => stage.update({sheet: {name: 'palette', point}}),
  },
};
