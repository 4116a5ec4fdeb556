// `npm start`: installs what is missing, builds what changed and serves it.
const {OUT, buildIfChanged} = require('./build');
const {installPackages} = require('./install-packages');
const {portFrom, requireFreePort} = require('./port');
const {runMain} = require('./run');

runMain(async () => {
  // Checked first, so that a running copy is never rebuilt from under its user.
  const port = portFrom(process.env);
  await requireFreePort(port);

  installPackages();
  buildIfChanged();

  // eslint-disable-next-line global-require -- its packages exist only from here on
  const {serve} = require('./server');
  await serve({dir: OUT, port});
  console.log(`\nReference Moodboard is at http://localhost:${port}`);
  console.log('Press Ctrl+C to stop.');
});
