const words = (...numbers) => {
  const bytes = Buffer.alloc(4 * numbers.length);
  numbers.forEach((number, index) => bytes.writeInt32BE(number, 4 * index));
  return bytes;
};
const join = (...parts) =>
  Buffer.concat(parts.map((part) => Buffer.from(part)));
const fixed = (...numbers) =>
  words(...numbers.map((n) => Math.round(n * 65536)));

/** An ICC profile with Adobe RGB's primaries and gamma, which sharp lacks. */
function adobeRgb() {
  const white = fixed(0.9642, 1, 0.8249);
  const xyz = (values) => join('XYZ ', words(0), values);
  const gamma = join('curv', words(0, 1, 563 << 16));
  const tags = Object.entries({
    wtpt: xyz(white),
    rXYZ: xyz(fixed(0.60974, 0.31111, 0.01947)),
    gXYZ: xyz(fixed(0.20528, 0.62567, 0.06087)),
    bXYZ: xyz(fixed(0.14919, 0.06322, 0.74457)),
    rTRC: gamma,
    gTRC: gamma,
    bTRC: gamma,
  });
  let end = 132 + 12 * tags.length;
  const table = tags.map(([name, {length}]) => {
    end += length;
    return join(name, words(end - length, length));
  });
  const header = Buffer.alloc(128);
  join(words(end, 0, 0x02100000), 'mntrRGB XYZ ').copy(header);
  header.write('acsp', 36);
  white.copy(header, 68);
  return join(
    header,
    words(tags.length),
    ...table,
    ...tags.map(([, data]) => data),
  );
}

/** Tags a JPEG with a profile, and leaves its pixels as they are. */
function withProfile(jpeg, profile) {
  const segment = join('ICC_PROFILE\0\x01\x01', profile);
  const marker = words((0xffe2 << 16) | (segment.length + 2));
  return join(jpeg.subarray(0, 2), marker, segment, jpeg.subarray(2));
}

module.exports = {adobeRgb, withProfile};
