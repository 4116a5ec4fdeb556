// Draws the app icon for iOS, Android and the browser. The results are
// committed: run `node scripts/draw-icons.js` after changing the drawing.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const {ROOT} = require('./run');

const GROUND = '#ecf0f1';
const PAPER = '#ffffff';
const ANDROID_RES = 'android/app/src/main/res';
const IOS_ICON = 'ios/ReferenceMoodboard/Images.xcassets/AppIcon.appiconset';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const card = ({x, y, turn, colour, picture = ''}) => `
  <g transform="translate(${x} ${y}) rotate(${turn})">
    <rect x="-20" y="-23.5" width="40" height="50" rx="2.5" opacity=".16"/>
    <rect x="-20" y="-25" width="40" height="50" rx="2.5" fill="${PAPER}"/>
    <rect x="-17.5" y="-22.5" width="35" height="45" rx="1" fill="${colour}"/>${picture}
  </g>`;

const LANDSCAPE = `
    <circle cx="7" cy="-10" r="4.5" fill="${PAPER}"/>
    <path d="M-17.5 13-6-2 3 10 8.5 4.5 17.5 14V22.5H-17.5Z" fill="#70c1b3"/>`;

const CARDS = [
  {x: -14, y: -6, turn: -15, colour: '#70c1b3'},
  {x: 15, y: -5, turn: 14, colour: '#ff1654'},
  {x: 0, y: 8, turn: -2, colour: '#247ba0', picture: LANDSCAPE},
];

/** The cards fill a square of 100; a larger `side` leaves more around them. */
function drawing({side = 100, ground = GROUND, corner = 0}) {
  const edge = -side / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${edge} ${edge} ${side} ${side}">
  <rect x="${edge}" y="${edge}" width="${side}" height="${side}" rx="${corner}" fill="${ground}"/>${CARDS.map(card).join('')}
</svg>
`;
}

const render = (svg, pixels) =>
  sharp(Buffer.from(svg), {density: 1200}).resize(pixels);

async function drawIcons() {
  const rounded = drawing({side: 92, corner: 18});
  fs.mkdirSync(path.join(ROOT, 'public'), {recursive: true});
  fs.writeFileSync(path.join(ROOT, 'public/icon.svg'), rounded);
  await render(drawing({}), 512).toFile(path.join(ROOT, 'public/icon-512.png'));

  // The App Store refuses an icon that has an alpha channel.
  await render(drawing({}), 1024)
    .removeAlpha()
    .toFile(path.join(ROOT, IOS_ICON, 'icon.png'));

  // Launchers crop an adaptive icon to the middle 66 of its 108 dp.
  const foreground = drawing({side: 150, ground: 'none'});
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const folder = path.join(ROOT, ANDROID_RES, `mipmap-${density}`);
    await render(rounded, 48 * scale).toFile(`${folder}/ic_launcher.png`);
    await render(foreground, 108 * scale).toFile(
      `${folder}/ic_launcher_foreground.png`,
    );
  }
}

drawIcons();
