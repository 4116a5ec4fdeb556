// Small paintings, drawn as SVG, for the manual's screenshots to show.
const sharp = require('sharp');

const {seededRandom} = require('../../__tests__/support/seeded-random');

const stops = (colors) =>
  colors
    .map(
      (color, at) =>
        `<stop offset="${at / (colors.length - 1)}" stop-color="${color}"/>`,
    )
    .join('');

const ramp = (id, colors, [x2, y2] = [0, 1]) =>
  `<linearGradient id="${id}" x2="${x2}" y2="${y2}">${stops(colors)}</linearGradient>`;

/** Light from the upper left: highlight, local colour, core shadow, reflection. */
const form = (id, colors) =>
  `<radialGradient id="${id}" cx=".33" cy=".3" r=".8">${stops(colors)}</radialGradient>`;

const shadow = (x, y, size) =>
  `<ellipse cx="${x + size * 0.7}" cy="${y}" rx="${size * 1.35}" ry="${size * 0.24}" fill="#1c130c" opacity=".6" filter="url(#soft)"/>`;

const fruit = (x, y, r, fill) => `${shadow(x, y + r * 0.85, r)}
  <ellipse cx="${x}" cy="${y}" rx="${r}" ry="${r * 0.94}" fill="url(#${fill})"/>
  <path d="M${x} ${y - r * 0.7}q-2 -22 14 -38" stroke="#33210f" stroke-width="7" fill="none" stroke-linecap="round"/>`;

const stillLife = ({wall, jug}) => `
  ${form('wall', wall)}${form('jug', jug)}
  ${form('apple', ['#f7b877', '#cf4a2a', '#731c17', '#54201a'])}
  ${form('pear', ['#f6eba0', '#c2ac3c', '#635a1e', '#55421c'])}
  ${ramp('table', ['#94683e', '#68421f'], [1, 0.3])}
  ${ramp('cloth', ['#efe6d2', '#dfd5be', '#aaa492', '#e4dac4', '#cdc4ae', '#8a877b'], [1, 0.1])}
  <rect width="1500" height="680" fill="url(#wall)"/>
  <ellipse cx="860" cy="520" rx="190" ry="230" opacity=".28" filter="url(#soft)"/>
  <rect y="650" width="1500" height="260" fill="url(#table)"/>
  <rect y="890" width="1500" height="110" fill="#2c1b0e"/>
  <path d="M330 668Q640 650 900 672L1060 885Q1050 950 1075 1000H210Q235 940 190 885Z" fill="url(#cloth)"/>
  <path d="M190 885H1060Q1050 950 1075 1000H210Q235 940 190 885Z" fill="#2b2a30" opacity=".3"/>
  ${shadow(600, 738, 150)}
  <path d="M670 270C870 215 880 450 750 505" stroke="${jug[2]}" stroke-width="34" fill="none"/>
  <path d="M470 190Q590 215 690 195C640 330 690 360 750 450S770 680 700 735Q600 765 500 735C430 680 395 540 455 450S555 300 470 190Z" fill="url(#jug)"/>
  <path d="M470 190Q590 165 690 195Q590 228 470 190Z" fill="#17191c"/>
  <ellipse cx="515" cy="475" rx="13" ry="32" fill="#fff" opacity=".7" transform="rotate(24 515 475)"/>
  ${shadow(930, 762, 88)}
  <path d="M925 505C975 500 965 580 1005 630S1020 772 930 772S820 690 858 630S880 510 925 505Z" fill="url(#pear)"/>
  <path d="M925 512q0 -30 22 -48" stroke="#33210f" stroke-width="8" fill="none"/>
  ${fruit(400, 765, 80, 'apple')}${fruit(770, 795, 72, 'apple')}${fruit(1190, 760, 66, 'pear')}`;

function landscape({sky, hills, seed}) {
  const random = seededRandom(seed);
  const ridge = (color, layer) => {
    let y = 480 + layer * 115;
    const points = Array.from({length: 31}, (_, step) => {
      y += (random() - 0.5) * (80 - layer * 16);
      return `${step * 50},${y}`;
    });
    return `<polygon points="0,1000 ${points.join(' ')} 1500,1000" fill="${color}"/>`;
  };
  return `${ramp('sky', sky)}
    <rect width="1500" height="700" fill="url(#sky)"/>
    <circle cx="${400 + random() * 700}" cy="370" r="60" fill="#fff6dc" filter="url(#soft)"/>
    ${hills.map(ridge).join('')}`;
}

const STUDIES = {
  'Blue jug and fruit': stillLife({
    wall: ['#8d8266', '#57503e', '#25231d'],
    jug: ['#b5d3e0', '#4a7b9d', '#1d3550', '#27343f'],
  }),
  'Dawn ridges': landscape({
    sky: ['#50628f', '#d79a8e', '#fbd9a0'],
    hills: ['#b98e9c', '#826c8e', '#4e4a6e', '#272a44'],
    seed: 3,
  }),
  'Morning haze': landscape({
    sky: ['#7fb0c9', '#cfe0dc', '#f3eed8'],
    hills: ['#a5bfc0', '#789f96', '#4c7659', '#2a4a30'],
    seed: 8,
  }),
  'Red earth': landscape({
    sky: ['#3f7f9c', '#b9c9b4', '#f6d391'],
    hills: ['#d9a67c', '#bd7448', '#8c452b', '#4d2419'],
    seed: 21,
  }),
  'White jug': stillLife({
    wall: ['#6f8478', '#3e4d47', '#1a211f'],
    jug: ['#fffaf0', '#d8cfbc', '#77705f', '#857358'],
  }),
};

// Noise pushes the edges about, as a brush would.
const canvasOf = (shapes) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="2250" height="1500" viewBox="0 0 1500 1000">
    <filter id="soft" x="-50%" y="-150%" width="200%" height="400%"><feGaussianBlur stdDeviation="12"/></filter>
    <filter id="brush">
      <feTurbulence type="fractalNoise" baseFrequency=".03 .07" numOctaves="3"/>
      <feDisplacementMap in="SourceGraphic" scale="9" xChannelSelector="R" yChannelSelector="G"/>
    </filter>
    <g filter="url(#brush)">${shapes}</g>
  </svg>`;

/** The studies as files to import. */
const paintStudies = () =>
  Promise.all(
    Object.entries(STUDIES).map(async ([title, shapes]) => ({
      name: `${title}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp(Buffer.from(canvasOf(shapes)))
        .extract({left: 15, top: 15, width: 2220, height: 1470})
        .jpeg({quality: 92})
        .toBuffer(),
    })),
  );

module.exports = {paintStudies};
