const luminance = (data, at) =>
  (data[at] * 77 + data[at + 1] * 150 + data[at + 2] * 29) >> 8;

/** White, unless what is drawn on the transparent ground is itself light. */
function backingOf(data) {
  let lightness = 0;
  for (let at = 0; at < data.length; at += 4 * 7) {
    lightness += (luminance(data, at) - 170) * data[at + 3];
  }
  return lightness > 0 ? 0 : 255;
}

/** RGBA pixels as one level each. */
export function greyPicture({width, height, data}) {
  const backing = backingOf(data);
  const levels = new Uint8Array(width * height);
  for (let i = 0; i < levels.length; i++) {
    const shown = data[i * 4 + 3] / 255;
    levels[i] = backing + (luminance(data, i * 4) - backing) * shown;
  }
  return {width, height, levels};
}
