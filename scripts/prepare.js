// npm runs this before it packs the project, also for an install from a git URL.
// It runs it after a plain install in the checkout too, where no build is wanted.
const fs = require('node:fs');
const path = require('node:path');
const {buildIfChanged} = require('./build');
const {installPackages} = require('./install-packages');
const {ROOT, runMain} = require('./run');

const {npm_command: command, INIT_CWD: startedIn = ROOT} = process.env;
const startedInCheckout = !path
  .relative(ROOT, fs.realpathSync(startedIn))
  .startsWith('..');

if (command === 'pack' || !startedInCheckout) {
  runMain(() => {
    installPackages();
    buildIfChanged();
  });
}
