import {connectorTool} from './connector';
import {eraserTool} from './eraser';
import {marqueeTool} from './marquee';
import {penTool} from './pen';
import {selectTool} from './select';
import {SHAPES, shapeTool} from './shape';

/**
 * A tool says what one pointer does: `tap`, `drag` and maybe `doubleTap`, each
 * given `(stage, point, {shift})` with the point in the canvas's own coordinates.
 * `drag` returns `{move, end, cancel}`. A tool that `inks` uses the pen's settings.
 */
export const TOOLS = {
  select: selectTool,
  marquee: marqueeTool,
  pen: penTool,
  eraser: eraserTool,
  connector: connectorTool,
  ...Object.fromEntries(SHAPES.map((shape) => [shape, shapeTool(shape)])),
};
