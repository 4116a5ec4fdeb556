// The package as its users get it: installed by npm, outside the checkout.
const {exec, spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const {pathToFileURL} = require('node:url');
const {promisify} = require('node:util');

const {name, version} = require('../../../package.json');
const {ROOT} = require('../../../scripts/run');

// Through a shell, since npm is a batch file on Windows.
const npm = (command, cwd) =>
  promisify(exec)(`npm ${command}`, {cwd, maxBuffer: Infinity});

const SOURCES = {
  async tarball(folder) {
    await npm(`pack --pack-destination "${folder}"`, ROOT);
    return path.join(folder, `${name}-${version}.tgz`);
  },
  // This is the last commit, without any change made since.
  git: () => `git+${pathToFileURL(ROOT)}`,
};

/** Installs the package into an empty folder, from the 'tarball' or from 'git'. */
async function installPackage(source, folder) {
  fs.writeFileSync(path.join(folder, 'package.json'), '{}');
  const spec = await SOURCES[source](folder);
  await npm(`install --prefer-offline --no-audit --no-fund "${spec}"`, folder);
}

async function freePort() {
  const probe = net.createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs the installed command, until it says where it serves. */
async function runCommand(folder) {
  const port = await freePort();
  const command = spawn(
    path.join(folder, 'node_modules/.bin/reference-moodboard'),
    {
      cwd: folder,
      env: {...process.env, PORT: String(port)},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ended = once(command, 'exit');
  await new Promise((resolve, reject) => {
    command.stdout.on('data', (text) => {
      if (text.includes(`http://localhost:${port}`)) resolve();
    });
    ended.then(() => reject(new Error('The command ended')), reject);
  });
  return {
    port,
    async stop() {
      command.kill();
      await ended;
    },
  };
}

module.exports = {installPackage, runCommand};
