#!/usr/bin/env node
// The package's command: serves the built app.
const path = require('node:path');
const {portFrom, requireFreePort} = require('./port');
const {ROOT, runMain} = require('./run');

/** `prepare` runs once the port is known to be free, and before it is served. */
async function serveApp(prepare) {
  const port = portFrom(process.env);
  await requireFreePort(port);
  prepare?.();

  // eslint-disable-next-line global-require -- its packages may exist only from here on
  const {serve} = require('./server');
  await serve({dir: path.join(ROOT, 'out'), port});
  console.log(`\nReference Moodboard is at http://localhost:${port}`);
  console.log('Press Ctrl+C to stop.');
}

if (require.main === module) runMain(serveApp);

module.exports = {serveApp};
