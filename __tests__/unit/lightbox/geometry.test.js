import {fittedIn, frameOf, NO_BARS} from '../../../lib/lightbox/stage/frame';
import {
  refitted,
  toPicture,
  withinEdges,
  zoomAbout,
  zoomStops,
} from '../../../lib/lightbox/stage/geometry';
import {
  coast,
  gripOf,
  meaningOf,
  pinched,
  restingPose,
  swipeSign,
} from '../../../lib/lightbox/stage/swipes';
import {FITTED} from '../../../lib/picture/fit';
import {seededRandom} from '../../support/seeded-random';

const PHOTO = {width: 4000, height: 3000};
const plainFrame = (width, height, content = PHOTO) =>
  frameOf(content, {width, height}, NO_BARS);
const FRAME = plainFrame(400, 800);
const near = ({x, y}) => ({x: expect.closeTo(x, 6), y: expect.closeTo(y, 6)});

test('a zoom or a pinch keeps the same spot under the fingers', () => {
  const random = seededRandom(3);
  const point = () => ({x: random() * 400, y: random() * 800});
  for (let round = 0; round < 200; round++) {
    const pose = {...point(), zoom: 1 + random() * 5};
    const [from, to] = [1, 2].map(() => gripOf([point(), point()]));
    const spot = near(toPicture(FRAME, pose, from));
    const zoomed = zoomAbout(FRAME, pose, from, 1 + random() * 9);
    expect(toPicture(FRAME, zoomed, from)).toEqual(spot);
    const gripped = pinched(FRAME, pose, {from, to}, 10);
    expect(toPicture(FRAME, gripped, to)).toEqual(spot);
    expect(gripped.zoom / pose.zoom).toBeCloseTo(to.span / from.span);
  }
});

test('a picture stops at its edges, and is centred where it is smaller', () => {
  expect(withinEdges(FRAME, {x: 900, y: 50, zoom: 2})).toEqual({
    x: 200,
    y: 0,
    zoom: 2,
  });
});

describe('with bars', () => {
  const STAGE = {width: 400, height: 800};
  const BARS = {top: 70, bottom: 190};
  const TALL = {width: 1000, height: 4000};
  const edgesOf = ({fit}, {y, zoom}) =>
    [-1, 1].map((side) => 400 + y + (side * fit.height * zoom) / 2);

  test('a tall picture fits between them, and a wide one stays in the middle', () => {
    const frame = frameOf(TALL, STAGE, BARS);
    expect(edgesOf(frame, fittedIn(frame))).toEqual([70, 610]);
    expect(fittedIn(frameOf(PHOTO, STAGE, BARS))).toEqual({
      ...near(FITTED),
      zoom: 1,
    });
  });

  test('each edge of a zoomed picture can be brought clear of them', () => {
    const frame = frameOf(TALL, STAGE, BARS);
    const pulled = (y) =>
      edgesOf(frame, withinEdges(frame, {x: 0, y, zoom: 3}));
    expect([pulled(9000)[0], pulled(-9000)[1]]).toEqual([70, 610]);
  });

  test('a low stage is not given up to them', () => {
    expect(frameOf(TALL, {width: 800, height: 400}, BARS).fit.height).toBe(400);
  });
});

test('a pinch past a limit comes to rest at it', () => {
  const focus = {x: 100, y: 400};
  const rest = (zoom) => restingPose(FRAME, {x: 30, y: 30, zoom}, focus, 8);
  expect(rest(0.6)).toEqual({...near(FITTED), zoom: 1});
  expect(rest(11).zoom).toBe(8);
});

test('rotating keeps the zoom and the middle of the view', () => {
  const turned = plainFrame(800, 400);
  const pose = {x: 150, y: -60, zoom: 4};
  expect(
    toPicture(turned, refitted(FRAME, turned, pose), {x: 400, y: 200}),
  ).toEqual(near(toPicture(FRAME, pose, {x: 200, y: 400})));
});

test('the zoom reaches past the pixels of a huge picture, and fills the stage with a strip', () => {
  const {pixels, max} = zoomStops(FRAME, {width: 12000, height: 9000}, 3);
  expect(pixels).toBe(10);
  expect(max).toBeGreaterThan(pixels);
  const strip = {width: 8000, height: 1000};
  expect(zoomStops(plainFrame(400, 800, strip), strip, 2).closer).toBe(16);
});

test.each([
  [FITTED, {x: -10, y: 9}, 'page'],
  [FITTED, {x: -9, y: 10}, 'close'],
  [FITTED, {x: 9, y: -10}, 'info'],
  [{x: 0, y: 0, zoom: 2}, {x: -10, y: 0}, 'pan'],
  [{x: 0, y: 0, zoom: 2}, {x: 0, y: 10}, 'pan'],
  [{x: -200, y: 0, zoom: 2}, {x: -10, y: 0}, 'page'],
  [{x: -200, y: 0, zoom: 2}, {x: 10, y: 0}, 'pan'],
  [{x: 200, y: 0, zoom: 2}, {x: 10, y: 0}, 'page'],
])('at %j a drag of %j means %s', (pose, way, meaning) => {
  expect(meaningOf(FRAME, pose, way)).toBe(meaning);
});

test.each([
  [100, 0, 1],
  [-30, 0, 0],
  [-30, -600, -1],
  [150, -2000, 0],
])('a swipe of %d dp that ends at %d dp/s counts as %d', (far, fast, sign) => {
  expect(swipeSign(far, fast)).toBe(sign);
});

test('a fling coasts further when faster, and ends sooner at an edge', () => {
  expect(coast(10, 20, -500, 500)).toEqual({to: 10, duration: 0});
  const free = coast(0, 1500, -500, 500);
  expect(free.to).toBeGreaterThan(coast(0, 500, -500, 500).to);
  const stopped = coast(0, 1500, -100, 100);
  expect(stopped.to).toBe(100);
  expect(stopped.duration).toBeLessThan(free.duration);
});
