const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {execFileSync} = require('node:child_process');

const {unzip} = require('../../support/backups');

// In a process of its own, since Jest loads no ES module.
const DUMP = `
  const sqlite = await (await import('@sqlite.org/sqlite-wasm')).default();
  sqlite.capi.sqlite3_js_posix_create_file('/a', new Uint8Array((await import('node:fs')).readFileSync(process.argv[1])));
  const database = new sqlite.oo1.DB('/a');
  const tables = database.selectValues("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'search_index_%'");
  console.log(JSON.stringify(Object.fromEntries(tables.map((name) => [name, database.selectObjects('SELECT * FROM ' + name)]))));`;

/** Every row of the database in a zip, by table. */
function rowsIn(zip) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rows-'));
  try {
    fs.writeFileSync(`${folder}/db`, unzip(zip)['library.db']);
    return JSON.parse(
      execFileSync(
        process.execPath,
        ['--input-type=module', '-e', DUMP, `${folder}/db`],
        {cwd: __dirname},
      ),
    );
  } finally {
    fs.rmSync(folder, {recursive: true});
  }
}

async function exportLibrary(app) {
  await app.openTab('Settings');
  const download = app.page.waitForEvent('download');
  await app.button('Export library').click();
  const bytes = fs.readFileSync(await (await download).path());
  await app.page.getByRole('dialog', {name: 'Library exported'}).waitFor();
  await app.button('Done').click();
  return bytes;
}

async function chooseZip(app, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Restore').click();
  await (
    await chooser
  ).setFiles({name: 'a.zip', mimeType: 'application/zip', buffer});
}

async function restore(app, buffer) {
  await chooseZip(app, buffer);
  await app.button('Replace').click();
  await app.page.getByRole('textbox', {name: 'Search'}).waitFor();
}

/** Closes the app, writes `bytes` into its database at `at`, and resolves to that file's path. */
async function spoilDatabase(app, at, bytes) {
  await app.page.goto(`${app.origin}/icon.svg`);
  return app.page.evaluate(
    (patch) =>
      navigator.locks.request('library', async () => {
        // The pool starts each file with a page that holds its name.
        const POOL_HEADER = 4096;
        const root = await navigator.storage.getDirectory();
        const pool = await (
          await root.getDirectoryHandle('db')
        ).getDirectoryHandle('.opaque');
        for await (const handle of pool.values()) {
          const name = await (await handle.getFile()).slice(0, 20).text();
          if (/^\/library(-\d)?\.db\0/.test(name)) {
            const file = await handle.createWritable({keepExistingData: true});
            await file.write({
              type: 'write',
              position: POOL_HEADER + patch.at,
              data: new Uint8Array(patch.bytes),
            });
            await file.close();
            return `db/.opaque/${handle.name}`;
          }
        }
        throw new Error('No database');
      }),
    {at, bytes},
  );
}

module.exports = {
  chooseZip,
  exportLibrary,
  restore,
  rowsIn,
  spoilDatabase,
};
