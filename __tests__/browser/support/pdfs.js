// PDFs made with pdf-lib, as files to import.
const {createHash} = require('node:crypto');
const {
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFRawStream,
  rgb,
} = require('pdf-lib');

const PAGE = [400, 600];
const COLORS = [
  [200, 40, 40],
  [40, 160, 60],
  [40, 70, 200],
];

/** The colour of a page of `makePdf`, by its number. */
const pageColor = (number) => COLORS[(number - 1) % COLORS.length];

const toFile = async (name, pdf) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(await pdf.save({useObjectStreams: false})),
});

const md5 = (...parts) =>
  createHash('md5').update(Buffer.concat(parts)).digest();

// Node's own RC4 is switched off.
function rc4(key, bytes) {
  const state = Array.from({length: 256}, (_, i) => i);
  const swap = (i, j) => {
    [state[i], state[j]] = [state[j], state[i]];
  };
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state[i] + key[i % key.length]) % 256;
    swap(i, j);
  }
  let j = 0;
  return Buffer.from(bytes).map((byte, at) => {
    const i = (at + 1) % 256;
    j = (j + state[i]) % 256;
    swap(i, j);
    return byte ^ state[(state[i] + state[j]) % 256];
  });
}

const PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);

/** pdf-lib cannot encrypt, so this is revision 2 of the standard handler. */
async function encrypt(pdf, password) {
  await pdf.flush();
  const {context} = pdf;
  const hex = (bytes) => PDFHexString.of(bytes.toString('hex'));
  const padded = Buffer.concat([Buffer.from(password), PADDING], 32);
  const owner = rc4(md5(padded).subarray(0, 5), padded);
  const id = md5(owner);
  const key = md5(padded, owner, Buffer.alloc(4, 255), id).subarray(0, 5);
  context.enumerateIndirectObjects().forEach(([ref, object]) => {
    if (!object.getContents) return;
    const salt = Buffer.from([
      ref.objectNumber,
      ref.objectNumber >> 8,
      0,
      0,
      0,
    ]);
    const contents = rc4(md5(key, salt).subarray(0, 10), object.getContents());
    object.updateDict();
    context.assign(ref, PDFRawStream.of(object.dict, contents));
  });
  const handler = {Filter: 'Standard', V: 1, R: 2, P: -1};
  context.trailerInfo.ID = context.obj([hex(id), hex(id)]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({...handler, O: hex(owner), U: hex(rc4(key, PADDING))}),
  );
}

/**
 * Pages of 400 × 600 points, each filled with `color` or its `pageColor`.
 * `decorate(page, number)` draws more.
 */
async function makePdf(name, {pages = 12, color, password, decorate} = {}) {
  const pdf = await PDFDocument.create({updateMetadata: false});
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage(PAGE);
    const fill = (color ?? pageColor(number)).map((level) => level / 255);
    page.drawRectangle({...page.getSize(), color: rgb(...fill)});
    await decorate?.(page, number);
  }
  if (password) await encrypt(pdf, password);
  return toFile(name, pdf);
}

/** For `decorate`: black over the page, through a mask that is dark on the left. */
function drawThroughSoftMask(page) {
  const {context} = page.doc;
  const mask = context.stream('0 g 0 0 200 600 re f 1 g 200 0 200 600 re f', {
    Subtype: 'Form',
    BBox: [0, 0, ...PAGE],
    Group: {S: 'Transparency', CS: 'DeviceGray'},
  });
  const SMask = {S: 'Luminosity', G: context.register(mask)};
  page.node.setExtGState(PDFName.of('Masked'), context.obj({SMask}));
  page.pushOperators(PDFOperator.of('gs', [PDFName.of('Masked')]));
  page.drawRectangle({...page.getSize(), color: rgb(0, 0, 0)});
}

module.exports = {drawThroughSoftMask, makePdf, pageColor};
