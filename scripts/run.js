// Runs before any package is installed, so it uses only Node's own modules.
const {spawnSync} = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');

/**
 * Runs a program in the project's folder, and throws unless it succeeds. With
 * `quiet`, its output is returned (or put in the error) in place of shown.
 */
function run(program, args, {quiet = false, env, shell} = {}) {
  const {error, status, signal, stdout, stderr} = spawnSync(program, args, {
    cwd: ROOT,
    env: {...process.env, ...env},
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: quiet ? 'pipe' : 'inherit',
    shell,
  });
  if (status !== 0) {
    const command = [path.basename(program), ...args].join(' ');
    const cause = error?.message ?? signal ?? `exit code ${status}`;
    const lines = [`\`${command}\` failed (${cause}).`, stdout, stderr];
    throw new Error(lines.filter(Boolean).join('\n'));
  }
  return stdout;
}

/** Runs a script by its path, which needs no shell on any system. */
const runNode = (script, args = [], options = {}) =>
  run(process.execPath, [script, ...args], options);

/** Runs a script's main function. A failure prints its message, not a stack. */
async function runMain(main) {
  try {
    await main();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}

module.exports = {ROOT, run, runMain, runNode};
