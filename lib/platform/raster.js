// Imports Skia, so only code behind `loadSkia` may import this file.
import {Skia} from '@shopify/react-native-skia';

/** A premultiplied surface in main memory, or null when there is no room. */
export const makeSurface = (width, height) => Skia.Surface.Make(width, height);

/** Draws a list of [verb, ...numbers]. */
export function drawCommands(canvas, commands, paint) {
  const path = Skia.Path.MakeFromCmds(commands);
  canvas.drawPath(path, paint);
  path.dispose();
}
