/** Skia's own mock has a plain View here. The real one talks to SkiaViewApi. */
export function mountRealSkiaView() {
  global.SkiaViewApi = {setJsiProperty: jest.fn(), requestRedraw: jest.fn()};
  jest.requireMock('@shopify/react-native-skia').SkiaPictureView =
    jest.requireActual(
      '@shopify/react-native-skia/src/views/SkiaPictureView',
    ).SkiaPictureView;
}
