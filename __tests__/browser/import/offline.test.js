const {once} = require('node:events');
const http = require('node:http');
const {PDFDocument, PDFString} = require('pdf-lib');

const {launchApp} = require('../support/app');
const {file, skippedFiles} = require('../support/imports');

async function pdfThatOpens(url) {
  const pdf = await PDFDocument.create();
  pdf.addPage([200, 200]);
  const action = pdf.context.obj({S: 'URI', URI: PDFString.of(url)});
  pdf.catalog.set(pdf.context.obj('OpenAction'), action);
  return pdf.save();
}

const gltfWithDataAt = (uri) =>
  JSON.stringify({
    asset: {version: '2.0'},
    scenes: [{nodes: [0]}],
    nodes: [{mesh: 0}],
    meshes: [{primitives: [{attributes: {POSITION: 0}}]}],
    accessors: [{bufferView: 0, componentType: 5126, count: 3, type: 'VEC3'}],
    bufferViews: [{buffer: 0, byteLength: 36}],
    buffers: [{uri, byteLength: 36}],
  });

test('a model or PDF that names a web address fetches nothing', async () => {
  const requests = [];
  const server = http.createServer((request, response) => {
    requests.push(request.url);
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const site = `http://127.0.0.1:${server.address().port}`;
  const app = await launchApp();
  try {
    await app.chooseFiles([
      file(
        'bust.obj',
        'mtllib bust.mtl\nv 0 0 0\nv 1 0 0\nv 0 1 0\nusemtl skin\nf 1 2 3\n',
      ),
      file('bust.mtl', `newmtl skin\nmap_Kd ${site}/skin.png\n`),
      file('hand.gltf', gltfWithDataAt(`${site}/hand.bin`)),
      file('notes.pdf', await pdfThatOpens(`${site}/opened`)),
    ]);
    await app.page
      .getByRole('heading', {name: '2 imported'})
      .waitFor({timeout: 100_000});

    expect(await skippedFiles(app)).toEqual([
      ['hand.gltf', expect.stringMatching(/^Needs hand\.bin/)],
    ]);
    expect(requests).toEqual([]);
    // A request that the content policy had to stop would be listed here.
    expect(app.problems).toEqual([]);
  } finally {
    await app.close();
    server.close();
  }
});
