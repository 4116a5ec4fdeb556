import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {PixelRatio} from 'react-native';

import {createRenderer} from '../../lib/board/render/renderer';
import {OVERSCAN} from '../../lib/board/render/screenful';
import {getPlacedReferences} from '../../lib/db';
import {lightTheme} from '../../lib/ui/theme';
import {SIZE} from './board';

export const {colors} = lightTheme;
const FORMAT = {colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul};

/** Renders a stage, and lays its two views over each other as a screen does. */
export function showStage(stage) {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(1);
  const views = {};
  const pictures = {settled: new Set(), live: new Set()};
  const showing = (name) => (picture, place) => {
    views[name] = {picture, x: 0, y: 0, scale: 1, ...place};
    pictures[name].add(picture);
  };
  const renderer = createRenderer(stage, colors, {
    settled: showing('settled'),
    live: showing('live'),
  });

  function read(names, {x, y, ...size}) {
    const surface = Skia.Surface.Make(size.width, size.height);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colors.ground));
    for (const name of names.filter((one) => views[one])) {
      const view = views[name];
      const inset = name === 'settled' ? OVERSCAN : 0;
      canvas.save();
      canvas.translate(view.x - inset - x, view.y - inset - y);
      canvas.scale(view.scale, view.scale);
      canvas.drawPicture(view.picture);
      canvas.restore();
    }
    const pixels = Buffer.from(canvas.readPixels(0, 0, {...size, ...FORMAT}));
    surface.dispose();
    return pixels;
  }

  return {
    stop: renderer.stop,
    /** How many different pictures a view has been given. */
    drawings: (name) => pictures[name].size,
    readReferences: async () =>
      renderer.setReferences(await getPlacedReferences(stage.referenceIds())),
    settledPixels: () => read(['settled'], {x: 0, y: 0, ...SIZE}),
    /** The colour on screen at a point of the board. */
    colourAt(point, names = ['settled', 'live']) {
      const {x, y, zoom} = stage.camera;
      const pixel = read(names, {
        x: (point.x - x) * zoom + SIZE.width / 2,
        y: (point.y - y) * zoom + SIZE.height / 2,
        width: 1,
        height: 1,
      });
      return `#${pixel.toString('hex', 0, 3)}`;
    },
  };
}
