import {clockTime} from '../../../lib/lightbox/viewers/video/clock-time';
import {
  frameAt,
  middleOfFrame,
  startingAt,
} from '../../../lib/media/frame-times';

const UNEVEN = {times: [0.083, 0.1, 1.2, 1.2333, 4], end: 4.5};

test('a seek to a frame, and its own rounded time, both find that frame', () => {
  UNEVEN.times.forEach((time, number) => {
    expect(frameAt(UNEVEN, middleOfFrame(UNEVEN, number))).toBe(number);
    expect(frameAt(UNEVEN, Math.floor(time * 1000) / 1000)).toBe(number);
  });
});

test('a time outside the clip finds its first or last frame', () => {
  expect([frameAt(UNEVEN, 0), frameAt(UNEVEN, 99)]).toEqual([0, 4]);
});

test("frames follow a player's own start", () => {
  expect(middleOfFrame(startingAt(UNEVEN, 1.083), 4)).toBeCloseTo(5.25);
  expect(startingAt(UNEVEN)).toEqual(UNEVEN);
});

test.each([
  [0, '0:00.00'],
  [59.999, '1:00.00'],
  [65.5, '1:05.50'],
  [3725.04, '1:02:05.04'],
])('%d seconds read %s', (seconds, text) => {
  expect(clockTime(seconds)).toBe(text);
});
