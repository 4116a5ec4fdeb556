const fs = require('node:fs');
const path = require('node:path');

const SAMPLES = path.join(__dirname, '../../../../shared/samples');
const present = fs.existsSync(SAMPLES);

if (!present && process.env.CI) {
  throw new Error(`The sample files are missing: ${SAMPLES}`);
}
if (!present) {
  console.warn(`Skipping the tests on sample files: no ${SAMPLES}`);
}

const readSample = (file) => fs.readFileSync(path.join(SAMPLES, file));

module.exports = {
  readSample,
  // A getter, since the benchmarks read samples too, outside Jest.
  get describeSamples() {
    return present ? describe : describe.skip;
  },
  // Jest refuses an empty table, even in a block that it skips.
  samplesWhere: (wanted) =>
    present
      ? JSON.parse(readSample('manifest.json')).filter(wanted)
      : [{file: 'samples'}],
};
