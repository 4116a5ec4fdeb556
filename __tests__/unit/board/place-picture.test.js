import {
  AlphaType,
  ColorType,
  createPicture,
  Skia,
} from '@shopify/react-native-skia';

import {placePicture} from '../../../lib/platform/place-picture';

const PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

test("the phone's view gets a picture that is already moved and scaled", () => {
  const canvas = Skia.Surface.Make(100, 100).getCanvas();
  global.SkiaViewApi = {
    setJsiProperty: (id, name, picture) => canvas.drawPicture(picture),
  };
  const view = {nativeId: 1, redraw: jest.fn()};
  const square = createPicture((on) =>
    on.drawRect({x: 0, y: 0, width: 10, height: 10}, Skia.Paint()),
  );

  placePicture(view, square, {x: 40, y: 20, scale: 3});

  const alphaAt = (x) => canvas.readPixels(x, 49, PIXEL)[3];
  expect([39, 40, 69, 70].map(alphaAt)).toEqual([0, 255, 255, 0]);
  expect(view.redraw).toHaveBeenCalledTimes(1);
});
