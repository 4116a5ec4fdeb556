// `npm test`: installs what is missing, then runs every check. A failure does
// not stop the later ones.
const fs = require('node:fs');
const path = require('node:path');
const {buildIfChanged} = require('./build');
const {checkPhone} = require('./check-phone');
const {installChromium} = require('./install-chromium');
const {installPackages} = require('./install-packages');
const {ROOT, run, runMain, runNode} = require('./run');
const {createTally} = require('./tally');

const REPORT = path.join(ROOT, 'build/jest-report.json');

function runJest(projects, options = []) {
  fs.mkdirSync(path.dirname(REPORT), {recursive: true});
  fs.rmSync(REPORT, {force: true});
  let succeeded = true;
  try {
    runNode(
      'node_modules/jest/bin/jest.js',
      ['--json', `--outputFile=${REPORT}`, ...options].concat(
        '--selectProjects',
        projects,
      ),
      {env: {NODE_ENV: 'test'}},
    );
  } catch (error) {
    console.error(error.message);
    succeeded = false;
  }
  const report = fs.existsSync(REPORT) && JSON.parse(fs.readFileSync(REPORT));
  return {succeeded, report};
}

runMain(() => {
  installPackages();
  const tally = createTally();

  tally.check('ESLint', () => run('npm run --silent lint', [], {shell: true}));
  tally.addJestRun('Unit tests', runJest(['ios', 'android']));

  const isBuilt = tally.check('Browser build', buildIfChanged);
  const hasBrowser = tally.check('Chromium is installed', installChromium);
  if (isBuilt && hasBrowser) {
    // Each worker drives a Chromium of its own.
    tally.addJestRun('Browser tests', runJest(['browser'], ['--maxWorkers=2']));
  }

  checkPhone(tally);
  process.exitCode = tally.finish();
});
