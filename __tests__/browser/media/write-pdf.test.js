const sharp = require('sharp');

const {describeWithPoppler, poppler} = require('../support/board-export');
const {HOST_NAMES, setUpEngine} = require('./support/engine');

const box = {x: 0, y: 0, w: 200, h: 100};
const line = {x: 10, y: 30, width: 180, size: 16, color: '#222222'};

describeWithPoppler.each(HOST_NAMES.slice(1))('in %s', (host) => {
  const engine = setUpEngine(host);

  test('a PDF has its picture at the size needed, and text as typed', async () => {
    const picture = await engine.store(
      await sharp({
        create: {width: 800, height: 400, channels: 3, background: 'red'},
      })
        .jpeg()
        .toBuffer(),
    );
    const marks = [
      {picture, box, density: 2},
      {...line, text: 'Été (3/4) -> Тень 参考'},
    ];
    const pdf = await engine.output('writePdf', [
      {title: '手', bounds: box, figures: [{frame: box, marks}]},
    ]);
    const images = `${poppler(pdf, 'pdfimages', '-list', '-')}`;
    expect(images).toMatch(/image +400 +200 .* jpeg/);
    expect(images).toContain('smask');
    expect(`${poppler(pdf, 'pdftotext', '-', '-')}`.trim()).toBe(
      'Été (3/4) -> Тень',
    );
  });
});
