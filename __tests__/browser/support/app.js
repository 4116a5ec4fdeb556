const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {chromium} = require('playwright-core');

const {chromiumOptions} = require('../../../scripts/chromium');
const {serve} = require('../../../scripts/server');

const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true};
const TABLET = {viewport: {width: 1180, height: 820}, hasTouch: true};
const TIMEOUT_MS = 30_000;

/** What a user of the built app does most, on whichever page is open. */
function actionsOf(app) {
  const button = (name, within = app.page) =>
    within.getByRole('button', {name, exact: true});
  const tiles = () => app.page.getByTestId('tile').filter({visible: true});
  return {
    button,
    tiles,
    tile: (fileName) =>
      tiles()
        .and(app.page.getByLabel(`${fileName}, `))
        .filter({has: app.page.getByText(fileName, {exact: true})}),
    /** The file names in the grid, in order. */
    tileNames: () =>
      tiles().evaluateAll((all) =>
        all.map((tile) => tile.ariaLabel.replace(/, [^,]*$/, '')),
      ),
    openTab: (name) => app.page.getByRole('tab', {name}).click(),
    search: (text) =>
      app.page.getByRole('textbox', {name: 'Search'}).fill(text),
    /** `files` are paths, or `{name, mimeType, buffer}`. Leaves the sheet open. */
    async chooseFiles(files, source = 'Files') {
      await button('Import').click();
      const chooser = app.page.waitForEvent('filechooser');
      await app.page
        .getByRole('button', {name: new RegExp(`^${source}`)})
        .click();
      await (await chooser).setFiles(files);
    },
    async importFiles(files, source) {
      await app.chooseFiles(files, source);
      await button('Done').click({timeout: 100_000});
    },
  };
}

async function serveBuild() {
  const server = await serve({
    dir: path.join(__dirname, '../../../out'),
    port: 0,
  });
  return {
    port: server.address().port,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/**
 * Serves the build and opens it in Chromium with an empty profile on disk.
 * `problems` collects console errors and requests to any other origin.
 */
async function launchApp(options = TABLET, startServer = serveBuild) {
  const server = await startServer();
  const profile = fs.mkdtempSync(path.join(os.tmpdir(), 'moodboard-'));
  const app = {
    origin: `http://localhost:${server.port}`,
    problems: [],
  };

  async function start() {
    app.context = await chromium.launchPersistentContext(profile, {
      ...chromiumOptions(),
      colorScheme: 'light',
      // Or each test would copy the whole app into its cache.
      serviceWorkers: 'block',
      ...options,
    });
    app.context.setDefaultTimeout(TIMEOUT_MS);
    app.context.on('console', (message) => {
      if (message.type() === 'error') app.problems.push(message.text());
    });
    app.context.on('weberror', (error) =>
      app.problems.push(error.error().stack),
    );
    app.context.on('request', (request) => {
      const {protocol, origin} = new URL(request.url());
      if (protocol !== 'data:' && origin !== app.origin)
        app.problems.push(`Requested ${request.url()}`);
    });
    [app.page] = app.context.pages();
    await app.page.goto(app.origin);
    await app.page.getByRole('textbox', {name: 'Search'}).waitFor();
  }

  await start();
  return Object.assign(app, actionsOf(app), {
    /** Closes the browser and opens it again on the same profile. */
    async restart() {
      await app.context.close();
      await start();
    },
    /** Ends the browser with no chance to finish anything, and opens it again. */
    async kill() {
      const session = await app.context.browser().newBrowserCDPSession();
      const {processInfo} = await session.send('SystemInfo.getProcessInfo');
      const closed = app.context.waitForEvent('close');
      // The page and its database first, then the browser that would tidy up after them.
      for (const type of ['renderer', 'browser']) {
        processInfo
          .filter((info) => info.type === type)
          .forEach(({id}) => process.kill(id, 'SIGKILL'));
      }
      await closed;
      await start();
    },
    /** Waits for the app's offline copy, and opens it again with no server. */
    async restartOffline() {
      await app.page.waitForFunction(
        () => navigator.serviceWorker.controller,
        null,
        {timeout: 100_000},
      );
      await server.stop();
      await app.restart();
    },
    async close() {
      await app.context.close();
      await server.stop();
      fs.rmSync(profile, {recursive: true, force: true, maxRetries: 5});
    },
  });
}

/** Retries `check` until its assertions hold. */
async function eventually(check, timeoutMs = TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await new Promise((resolve) => {
      setTimeout(resolve, 50);
    });
  }
}

module.exports = {eventually, launchApp, PHONE, TABLET};
