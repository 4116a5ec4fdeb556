// The one place where study aids and backings become pixels.
import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';

import {NO_AIDS} from '../aids';
import {NO_EDITS} from '../recipe';
import {adjustingPaint} from './adjust';

// Grey is the colour's true luminance, so that values read as the eye sees them.
const VALUES = Skia.RuntimeEffect.Make(`
uniform shader picture;
uniform float grayscale;
uniform float levels;

half4 main(float2 point) {
  float4 pixel = picture.eval(point);
  float3 color = saturate(pixel.rgb / max(pixel.a, 0.0001));
  if (grayscale > 0) {
    float3 light = mix(color / 12.92, pow((color + 0.055) / 1.055, float3(2.4)),
      step(0.04045, color));
    float y = dot(light, float3(0.2126, 0.7152, 0.0722));
    color = float3(y < 0.0031308 ? 12.92 * y : 1.055 * pow(y, 1 / 2.4) - 0.055);
  }
  if (levels > 0) color = min(floor(color * levels), levels - 1) / (levels - 1);
  return half4(color * pixel.a, pixel.a);
}`);

const CHECKER = Skia.RuntimeEffect.Make(`
uniform float4 light;
uniform float4 dark;

half4 main(float2 point) {
  float2 square = floor(point / 12);
  return half4(mix(light, dark, mod(square.x + square.y, 2)));
}`);

function fill(canvas, rect, shader, recipe = NO_EDITS) {
  const paint = adjustingPaint(recipe);
  paint.setShader(shader);
  canvas.drawRect(rect, paint);
  paint.dispose();
  shader.dispose();
}

const backingShader = ([light, dark]) =>
  dark
    ? CHECKER.makeShader([...Skia.Color(light), ...Skia.Color(dark)])
    : Skia.Shader.MakeColor(Skia.Color(light));

function imageShader(image, rect, crisp, {grayscale, posterize}) {
  const matrix = Skia.Matrix()
    .translate(rect.x, rect.y)
    .scale(rect.width / image.width(), rect.height / image.height());
  const plain = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    crisp ? FilterMode.Nearest : FilterMode.Linear,
    crisp ? MipmapMode.None : MipmapMode.Linear,
    matrix,
  );
  if (!grayscale && !posterize) return plain;
  const aided = VALUES.makeShaderWithChildren(
    [grayscale ? 1 : 0, posterize ?? 0],
    [plain],
  );
  plain.dispose();
  return aided;
}

/** A light line with a dark edge, which shows on any picture. */
function drawGrid(canvas, {x, y, width, height}, count, [line, edge]) {
  const paint = adjustingPaint(NO_EDITS);
  const drawLines = (color, thickness) => {
    paint.setColor(Skia.Color(color));
    for (let index = 1; index < count; index++) {
      const left = x + (width * index) / count - thickness / 2;
      const top = y + (height * index) / count - thickness / 2;
      canvas.drawRect({x: left, y, width: thickness, height}, paint);
      canvas.drawRect({x, y: top, width, height: thickness}, paint);
    }
  };
  drawLines(edge, 3);
  drawLines(line, 1);
  paint.dispose();
}

/**
 * Draws a picture of size `whole` into `bounds`. Its `pieces` are `{image, rect}`,
 * the sharpest last. `backing` is one colour, or a checker's two. `crisp` shows
 * the picture's own pixels as squares. `adjust` is a recipe whose colours the
 * pieces still lack.
 */
export function drawPicture(canvas, scene) {
  const {whole, bounds, pieces, aids = NO_AIDS, backing, crisp} = scene;
  const across = bounds.width / whole.width;
  const down = bounds.height / whole.height;
  canvas.save();
  if (aids.mirror) {
    canvas.translate(2 * bounds.x + bounds.width, 0);
    canvas.scale(-1, 1);
  }
  pieces.forEach(({image, rect}) => {
    const place = {
      x: bounds.x + rect.x * across,
      y: bounds.y + rect.y * down,
      width: rect.width * across,
      height: rect.height * down,
    };
    // Under every piece, so that a sharp one hides the soft one below.
    if (backing) fill(canvas, place, backingShader(backing));
    const ownPixels = crisp && image.width() >= rect.width;
    const shader = imageShader(image, place, ownPixels, aids);
    fill(canvas, place, shader, scene.adjust);
  });
  canvas.restore();
  if (aids.grid) {
    drawGrid(canvas, bounds, aids.grid, scene.gridColors);
  }
}
