// Jest's global setup: compiles the SQLite that the phone ships, once.
const {spawnSync} = require('node:child_process');
const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const {ROOT, run} = require('../../../scripts/run');

const CPP = path.join(ROOT, 'node_modules/react-native-quick-sqlite/cpp');
const SOURCES = [path.join(__dirname, 'replay.c'), path.join(CPP, 'sqlite3.c')];
const COMPILER = process.env.CC ?? 'cc';

const nativeFlags = () =>
  fs
    .readFileSync(path.join(ROOT, 'android/gradle.properties'), 'utf8')
    .match(/^quickSqliteFlags=(.*)$/m)[1]
    .trim()
    .split(/\s+/);

function compile(flags, program) {
  const unfinished = `${program}.${process.pid}`;
  const libraries = ['-lm', '-lpthread', '-ldl'];
  fs.mkdirSync(path.dirname(program), {recursive: true});
  run(
    COMPILER,
    [
      '-O0',
      '-w',
      ...flags,
      '-I',
      CPP,
      ...SOURCES,
      ...libraries,
      '-o',
      unfinished,
    ],
    {quiet: true},
  );
  fs.renameSync(unfinished, program);
}

module.exports = function buildPhoneSqlite() {
  const flags = nativeFlags();
  const hash = createHash('sha256').update([process.arch, ...flags].join());
  SOURCES.forEach((source) => hash.update(fs.readFileSync(source)));
  const name = hash.digest('hex').slice(0, 16);
  const program = path.join(ROOT, 'build/phone-sqlite', name);

  if (!fs.existsSync(program)) {
    if (spawnSync(COMPILER, ['--version']).status !== 0) {
      const cause = `there is no C compiler named ${COMPILER}`;
      if (process.env.CI) {
        throw new Error(`The phone's SQLite cannot be built: ${cause}.`);
      }
      console.warn(`\nSkipping the phone's own SQLite: ${cause}.`);
      return;
    }
    compile(flags, program);
  }
  process.env.PHONE_SQLITE = program;
};
