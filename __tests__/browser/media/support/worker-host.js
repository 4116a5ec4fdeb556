const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const {serve} = require('../../../../scripts/server');

const LIB = path.join(__dirname, '../../../../lib');

const APP_SIDE = `
  export {ImageDecoder} from './media/image-decoder';
  export * as files from './platform/files';`;

/** The browser's host: a page with the app's side, and its Workers. */
async function startWorkerHost({browser, folder}) {
  await esbuild.build({
    stdin: {contents: APP_SIDE, resolveDir: LIB},
    bundle: true,
    globalName: 'app',
    resolveExtensions: ['.web.js', '.js'],
    outfile: path.join(folder, 'app.js'),
  });
  await esbuild.build({
    entryPoints: [`${LIB}/platform/files.worker.js`],
    bundle: true,
    outdir: path.join(folder, 'vendor'),
  });
  fs.writeFileSync(
    path.join(folder, 'index.html'),
    '<!doctype html><script src="app.js"></script>',
  );
  const server = await serve({dir: folder, port: 0});
  const page = await browser.newPage();
  await page.goto(`http://localhost:${server.address().port}/`);

  return {
    page,
    close: () => server.close(),

    async call(method, ...args) {
      const {value, failure} = await page.evaluate(
        ([name, values]) =>
          window.app.ImageDecoder[name](...values).then(
            (result) => ({value: result}),
            (error) => ({failure: {...error, message: error.message}}),
          ),
        [method, args],
      );
      if (failure) {
        throw Object.assign(new Error(), failure);
      }
      return value;
    },

    write: (stored, bytes) =>
      page.evaluate(
        async ([to, text]) => {
          const response = await fetch(`data:;base64,${text}`);
          await window.app.files.writeBytes(to, await response.blob());
        },
        [stored, Buffer.from(bytes).toString('base64')],
      ),

    /** A stored file's bytes, or null when it is absent. */
    async read(stored) {
      const text = await page.evaluate(async (from) => {
        const {exists, readBytes} = window.app.files;
        if (!(await exists(from))) {
          return null;
        }
        const bytes = await readBytes(from);
        return btoa(Array.from(bytes, (n) => String.fromCharCode(n)).join(''));
      }, stored);
      return text === null ? null : Buffer.from(text, 'base64');
    },
  };
}

module.exports = {startWorkerHost};
