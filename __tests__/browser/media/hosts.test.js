const {createHash} = require('node:crypto');
const fs = require('node:fs');
const http = require('node:http');
const {once} = require('node:events');
const path = require('node:path');

const {card} = require('../support/pictures');
const {setUpEngine} = require('./support/engine');

jest.setTimeout(120000);

const photo = (width) => card(width, 900).jpeg().toBuffer();

// Long enough to be hashed in slices rather than at once.
const PADDING = 70 * 2 ** 20;
const paddedHash = (bytes) =>
  createHash('sha256')
    .update(bytes)
    .update(Buffer.alloc(PADDING))
    .digest('hex');

describe('the Workers', () => {
  const engine = setUpEngine('workers');

  test('a long file is hashed in slices', async () => {
    const bytes = await photo(1000);
    await engine.page.evaluate(
      async ([from, padding]) => {
        const {blobOf, writeBytes} = window.app.files;
        const parts = [await blobOf(from), new Uint8Array(padding)];
        await writeBytes('long', new Blob(parts));
      },
      [await engine.store(bytes), PADDING],
    );
    const {contentHash} = await engine.call('inspect', 'long');
    expect(contentHash).toBe(paddedHash(bytes));
  });

  test('the tiles of a level come from one decode', async () => {
    const stored = await engine.store(await photo(3000));
    const tileAt = (column) =>
      engine.output('tile', [stored, {level: 0, column, row: 0}]);
    await tileAt(0);
    for (const worker of engine.page.workers()) {
      await worker.evaluate(() => {
        globalThis.createImageBitmap = () => Promise.reject(new Error('again'));
      });
    }
    expect(await tileAt(2)).not.toBeNull();
  });
});

describe('a Worker that hangs', () => {
  const engine = setUpEngine('workers');

  test('times out, and a new one takes the next job', async () => {
    const stored = await engine.store(await photo(600));
    await engine.output('preview', [stored]);
    const hung = engine.page.workers().find((w) => w.url().includes('engine'));
    await hung.evaluate(() => {
      globalThis.onmessage = null;
    });
    await engine.page.clock.install();
    await engine.page.evaluate((from) => {
      window.job = window.app.ImageDecoder.preview(
        from,
        'cache/never.img',
      ).catch(({code}) => code);
    }, stored);
    await engine.page.clock.runFor(61000);
    expect(await engine.page.evaluate(() => window.job)).toBe('timeout');
    expect(await engine.output('preview', [stored])).not.toBeNull();
    expect(engine.page.workers()).not.toContain(hung);
  });
});

describe('the WebView', () => {
  const engine = setUpEngine('webview');

  test('a long file is hashed by the phone', async () => {
    const bytes = await photo(1000);
    const stored = await engine.store(bytes);
    fs.truncateSync(
      path.join(engine.libraryFolder, stored),
      bytes.length + PADDING,
    );
    const {contentHash} = await engine.call('inspect', stored);
    expect(contentHash).toBe(paddedHash(bytes));
  });

  test('a file past the size limit is refused', async () => {
    const stored = await engine.store(await photo(1000));
    fs.truncateSync(path.join(engine.libraryFolder, stored), 500e6 + 1);
    await expect(engine.call('inspect', stored)).rejects.toMatchObject({
      code: 'too-large',
      details: {limit: 'bytes', max: 500e6},
    });
  });

  test('a job that is cancelled as it runs writes nothing', async () => {
    const stored = await engine.store(await photo(1200));
    const controller = new AbortController();
    const job = engine.call('preview', stored, 'cache/no.img', {
      signal: controller.signal,
    });
    controller.abort();
    await expect(job).rejects.toMatchObject({code: 'cancelled'});
    expect(await engine.output('preview', [stored])).not.toBeNull();
    expect(await engine.read('cache/no.img')).toBeNull();
  });

  test('a full disk is reported as such', async () => {
    const stored = await engine.store(await photo(1300));
    engine.device.setFreeSpace(10);
    const failure = await engine.call('inspect', stored).catch((e) => e);
    engine.device.setFreeSpace(Infinity);
    expect(failure.code).toBe('storage-full');
  });

  test('the page cannot reach the network', async () => {
    const answer = jest.fn((request, response) => response.end());
    const server = http.createServer(answer).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const reached = await engine.page.evaluate(
      (url) => fetch(url, {mode: 'no-cors'}).then(Boolean, () => false),
      `http://127.0.0.1:${server.address().port}/`,
    );
    server.close();
    expect(reached).toBe(false);
    expect(answer).not.toHaveBeenCalled();
  });
});
