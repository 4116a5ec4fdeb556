// Pictures and PDFs with words in them, as files to import.
const sharp = require('sharp');

const {makePdf} = require('./pdfs');

/** A picture with one line of `text`. With a null `ground` it is transparent. */
async function makeLettering(name, text, options = {}) {
  const {width = 900, height = 300, size = 40, tilt = 0} = options;
  const {ink = 'black', ground = 'white'} = options;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${ground ?? 'none'}"/>
    <text transform="translate(40 ${height / 2}) rotate(${tilt})" fill="${ink}"
      font-family="Roboto, sans-serif" font-size="${size}">${text}</text>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  return {name, mimeType: 'image/png', buffer};
}

/** A PDF whose pages are each a text, or `{scan: text}` with no text layer. */
async function makeTextPdf(name, pages, options) {
  const scans = await Promise.all(
    pages.map(({scan}) => scan && makeLettering('scan', scan)),
  );
  return makePdf(name, {
    pages: pages.length,
    color: [255, 255, 255],
    async decorate(page, number) {
      const scan = scans[number - 1];
      if (!scan) {
        page.drawText(pages[number - 1], {x: 20, y: 500, size: 9});
        return;
      }
      const image = await page.doc.embedPng(scan.buffer);
      page.drawImage(image, {x: 20, y: 300, width: 360, height: 120});
    },
    ...options,
  });
}

module.exports = {makeLettering, makeTextPdf};
