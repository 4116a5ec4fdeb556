const sharp = require('sharp');

const {makeLettering, makeTextPdf} = require('../support/lettering');
const {describeSamples, readSample} = require('../support/samples');
const {HOST_NAMES, setUpEngine} = require('./support/engine');

const FILLER = 'and enough other words to count as the text layer of a page';

const readerOf = (engine) => async (file) => {
  const {name, buffer} = await file;
  const text = await engine.call('readText', await engine.store(buffer), {
    name,
  });
  return text.split(' ').filter(Boolean);
};

describe.each(HOST_NAMES)('in %s', (host) => {
  const engine = setUpEngine(host);
  const read = readerOf(engine);

  test('a picture is read', async () => {
    const file = makeLettering('a.png', 'Trapezius and deltoid');
    expect(await read(file)).toEqual(['Trapezius', 'and', 'deltoid']);
  });

  test('a TIFF whose preview a crash left empty is read from the file', async () => {
    const {buffer} = await makeLettering('a.png', 'Trapezius');
    const path = await engine.store(await sharp(buffer).tiff().toBuffer());
    await engine.write('cache/previews/abc.img', Buffer.alloc(0));
    const options = {name: 'a.tif', contentHash: 'abc'};
    expect(await engine.call('readText', path, options)).toMatch('Trapezius');
  });

  test('a PDF gives its text layer and its scanned pages', async () => {
    const pages = [`Clavicle, ${FILLER}`, {scan: 'Sternum study'}];
    expect(await read(makeTextPdf('a.pdf', pages))).toEqual(
      expect.arrayContaining(['Clavicle', 'Sternum']),
    );
  });
});

describe('kinds of file', () => {
  const read = readerOf(setUpEngine('workers'));

  test.each([
    ['light on dark', {ink: '#ddd', ground: '#202030'}],
    ['black on nothing', {ground: null}],
    ['white on nothing', {ink: 'white', ground: null}],
    ['faded', {ink: '#887766', ground: '#e8dcc0'}],
    ['small', {size: 13}],
    ['huge', {width: 2400, height: 900, size: 240}],
    ['askew', {tilt: 3}],
    ['in a long screenshot', {height: 9000, size: 24}],
  ])('lettering that is %s', async (_, options) => {
    const file = makeLettering('a.png', 'Shoulder muscles', options);
    expect(await read(file)).toEqual(['Shoulder', 'muscles']);
  });

  test('a word is kept once, and whole across a line break', async () => {
    const pages = [`fore-\nshortening ${FILLER}`, FILLER];
    const words = await read(makeTextPdf('a.pdf', pages));
    expect(words).toEqual(['fore-shortening', ...new Set(FILLER.split(' '))]);
  });

  test('past 20 scanned pages, only text layers are read', async () => {
    const pages = [
      ...Array(19).fill(''),
      {scan: 'Twentieth sheet'},
      {scan: 'Beyond reach'},
      `Appendix ${FILLER}`,
    ];
    const words = await read(makeTextPdf('a.pdf', pages));
    expect(words).toEqual(expect.arrayContaining(['Twentieth', 'Appendix']));
    expect(words).not.toContain('Beyond');
  });

  test('a PDF with a password gives nothing away', async () => {
    const file = makeTextPdf('a.pdf', [FILLER], {password: 'secret'});
    expect(await read(file)).toEqual([]);
  });

  test('a damaged file is refused', async () => {
    const file = {name: 'a.pdf', buffer: Buffer.from('%PDF-1.7 and no more')};
    await expect(read(file)).rejects.toMatchObject({code: 'unreadable'});
  });

  describeSamples('samples', () => {
    test.each([
      'photos/oak-tree.jpg',
      'photos/tulip-field.jpg',
      'photos/painting-starry-night.jpg',
      'photos/portrait-headscarf.jpg',
    ])('%s gives no junk', async (name) => {
      expect(await read({name, buffer: readSample(name)})).toEqual([]);
    });
  });
});
