// Imports Skia, so only code behind `loadSkia` may import this file.
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

/**
 * A premultiplied surface in main memory, or null when there is no room. The
 * library's own is unpremultiplied here, for which Skia has no fast paths.
 */
export function makeSurface(width, height) {
  const {CanvasKit} = globalThis;
  const seed = CanvasKit.MakeSurface(1, 1);
  const surface = seed.makeSurface({
    ...seed.imageInfo(),
    width,
    height,
    alphaType: CanvasKit.AlphaType.Premul,
  });
  seed.dispose();
  return surface && new JsiSkSurface(CanvasKit, surface);
}

/** Draws a list of [verb, ...numbers]. The library's own way copies it three times. */
export function drawCommands(canvas, commands, paint) {
  const numbers = [];
  for (const command of commands)
    for (let at = 0; at < command.length; at++) numbers.push(command[at]);
  const path = globalThis.CanvasKit.Path.MakeFromCmds(numbers);
  canvas.ref.drawPath(path, paint.ref);
  path.delete();
}
