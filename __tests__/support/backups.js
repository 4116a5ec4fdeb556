// Reads and spoils exported libraries, with another zip library than the app's.
const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {unzipSync, zipSync} = require('fflate');

const FOLDER = path.join(__dirname, '../fixtures');
const FIXTURES = fs.readdirSync(FOLDER).filter((name) => name.endsWith('.zip'));
const readFixture = (name = FIXTURES.at(-1)) =>
  fs.readFileSync(path.join(FOLDER, name));

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const unzip = (zip) => unzipSync(new Uint8Array(zip));
const manifestOf = (files) => JSON.parse(Buffer.from(files['manifest.json']));

/** The zip after `change(files, manifest)`. */
function rezip(zip, change) {
  const files = unzip(zip);
  const manifest = manifestOf(files);
  change(files, manifest);
  files['manifest.json'] = new Uint8Array(
    Buffer.from(JSON.stringify(manifest)),
  );
  return Buffer.from(zipSync(files, {level: 0}));
}

/** The zip after `change(database bytes)`, with a manifest that agrees. */
const withDatabase = (zip, change) =>
  rezip(zip, (files, manifest) => {
    change(files['library.db']);
    manifest.files['library.db'] = sha256(files['library.db']);
  });

module.exports = {
  FIXTURES,
  manifestOf,
  readFixture,
  rezip,
  sha256,
  unzip,
  withDatabase,
};
