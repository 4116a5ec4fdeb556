import {AlphaType, ColorType} from '@shopify/react-native-skia';
import {useTheme} from 'react-native-paper';
import tinycolor from 'tinycolor2';

import {backingColors} from '../backings';
import {displaySize} from '../display-size';
import {piecesFor, wholePiece} from '../pieces';
import {drawPicture} from './draw-picture';
import {beginImage} from './surface';
import {usePieces} from './use-images';

function readColors(scene, side) {
  const size = {width: side, height: side};
  const {canvas, dispose} = beginImage(size);
  drawPicture(canvas, scene);
  const bytes = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  dispose();
  return Array.from({length: side * side}, (_, index) => {
    const [r, g, b, a] = bytes.subarray(4 * index, 4 * index + 4);
    return a ? tinycolor({r, g, b}).toHexString() : null;
  });
}

/**
 * The hex colours, by rows, of the `side` × `side` pixels around `point` (from 0
 * to 1) of a picture as it is shown, without the grid. They are null outside it.
 * `exact` is false until the picture's own pixels have loaded.
 */
export function usePatch(reference, {point, side, aids, backing}) {
  const {colors} = useTheme();
  const whole = displaySize(reference);
  const corner = (share, pixels) =>
    Math.min(pixels - 1, Math.floor(share * pixels)) - Math.floor(side / 2);
  const x = corner(point.x, whole.width);
  const y = corner(point.y, whole.height);
  const left = aids.mirror ? whole.width - x - side : x;
  const region = {x: left, y, width: side, height: side};
  const soft = usePieces(reference, [wholePiece(whole, 'preview')])();
  const own = usePieces(reference, piecesFor(whole, region, 1))();
  const exact = own.every(({image}) => image);
  const scene = {
    whole,
    bounds: {x: -x, y: -y, ...whole},
    pieces: exact ? own : soft.filter(({image}) => image),
    aids: {...aids, grid: null},
    backing: reference.hasAlpha && backingColors(colors, backing).slice(0, 1),
    crisp: true,
  };
  return {pixels: readColors(scene, side), exact};
}
