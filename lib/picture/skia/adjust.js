import {Skia} from '@shopify/react-native-skia';

const LUMA = [0.2126, 0.7152, 0.0722];

/** Brightness adds up to half the range. Contrast turns about middle grey. */
function colorMatrix({brightness, contrast, saturation}) {
  const color = 1 + saturation / 100;
  const gain = 3 ** (contrast / 100);
  const offset = (brightness / 200 - 0.5) * gain + 0.5;
  const rows = LUMA.flatMap((_, row) => [
    ...LUMA.map(
      (share, column) =>
        gain * (share * (1 - color) + (row === column ? color : 0)),
    ),
    0,
    offset,
  ]);
  return [...rows, 0, 0, 0, 1, 0];
}

/** A paint with a recipe's brightness, contrast and saturation. Dispose it. */
export function adjustingPaint(recipe) {
  const paint = Skia.Paint();
  // Soft edges would let a seam show between tiles.
  paint.setAntiAlias(false);
  if (recipe.brightness || recipe.contrast || recipe.saturation) {
    const filter = Skia.ColorFilter.MakeMatrix(colorMatrix(recipe));
    paint.setColorFilter(filter);
    filter.dispose();
  }
  return paint;
}
