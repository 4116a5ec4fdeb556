const {once} = require('node:events');
const http = require('node:http');
const path = require('node:path');

const {buildSync} = require('esbuild');
const {chromium} = require('playwright-core');

const {chromiumOptions} = require('../../scripts/chromium');
const {eventually, launchApp} = require('./support/app');
const {card} = require('./support/pictures');

const DOT =
  'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';
const PAGE = `<!doctype html><style>img, div {display: block; width: 80px; height: 40px}</style>
  <img id="srcset" src="s.png" srcset="w_1,h_2/l.png 1600w, s.png 200w,m.png 800w">
  <picture><source media="(min-width: 9000px)" srcset="big.png 3x, mid.png"><img id="picture" src="s.png"></picture>
  <img id="lazy" src="${DOT}" data-src="/late.png">
  <div id="background" style="background: url(ground.png)"></div>
  <a href="/full.jpg?v=2"><img id="linked" src="s.png"></a>
  <a href="/next"><img id="article" src="s.png"></a>
  <div style="position: relative"><img src="under.png"><div id="covered" style="position: absolute; top: 0"></div></div>
  <a href="/File:page.jpg"><img id="wiki" src="s.png"></a>`;

let picture;
beforeAll(async () => {
  picture = await card(80, 40).png().toBuffer();
});

describe('the script that the phone puts in a page', () => {
  let server;
  let browser;
  let page;
  let origin;
  let collectScript;

  beforeAll(async () => {
    const [{text}] = buildSync({
      entryPoints: [
        path.join(__dirname, '../../lib/capture/collect-script.js'),
      ],
      bundle: true,
      globalName: 'module',
      write: false,
    }).outputFiles;
    server = http.createServer(({url}, response) => {
      response.setHeader(
        'content-type',
        url.endsWith('.png') ? 'image/png' : 'text/html',
      );
      response.end(url.endsWith('.png') ? picture : PAGE);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    origin = `http://127.0.0.1:${server.address().port}`;
    browser = await chromium.launch(chromiumOptions());
    page = await browser.newPage();
    collectScript = (on) =>
      page.evaluate(`(() => {${text}; return module.collectScript(${on})})()`);
  });
  afterAll(async () => {
    await browser.close();
    server.close();
  });

  const setCollecting = async (on) => page.evaluate(await collectScript(on));
  const posted = () =>
    page.evaluate(() => window.posted.map((text) => JSON.parse(text).urls));
  const outline = (id) =>
    page
      .locator(id)
      .evaluate((element) => getComputedStyle(element).outlineStyle);

  beforeEach(async () => {
    await page.goto(origin);
    await page.evaluate(() => {
      window.posted = [];
      window.ReactNativeWebView = {
        postMessage: (text) => window.posted.push(text),
      };
    });
    await setCollecting(true);
  });

  test.each([
    ['srcset', ['/w_1,h_2/l.png', '/m.png', '/w_1,h_2/l.png']],
    ['picture', ['/big.png', '/mid.png', '/s.png']],
    ['lazy', ['/late.png']],
    ['background', ['/ground.png']],
    ['linked', ['/full.jpg?v=2', '/s.png']],
    ['article', ['/s.png']],
    ['covered', ['/under.png']],
    // The first of these is a web page. The app finds that out, and takes the next.
    ['wiki', ['/File:page.jpg', '/s.png']],
  ])(
    'a tap on the %s image posts its versions, the largest first',
    async (id, paths) => {
      await page.click(`#${id}`);
      expect(await posted()).toEqual([
        [...new Set(paths)].map((end) => origin + end),
      ]);
      expect(page.url()).toBe(`${origin}/`);
    },
  );

  test("a click by the page's own script collects nothing", async () => {
    await page
      .locator('#srcset')
      .dispatchEvent('click', {clientX: 20, clientY: 20});
    expect(await posted()).toEqual([]);
  });

  test('out of Collect mode the outlines go and links work again', async () => {
    expect([await outline('#lazy'), await outline('#background')]).toEqual([
      'solid',
      'solid',
    ]);
    await setCollecting(false);
    expect([await outline('#lazy'), await outline('#background')]).toEqual([
      'none',
      'none',
    ]);
    await page.click('#article');
    await page.waitForURL(`${origin}/next`);
  });
});

test('in a browser the entry explains itself, and a pasted picture keeps its address', async () => {
  const app = await launchApp();
  try {
    await app.button('Import').click();
    await app.button('Web Capture').click();
    await app.page.getByText("can't show other sites").waitFor();
    await app.page.evaluate(
      (bytes) => {
        const clipboardData = new DataTransfer();
        clipboardData.items.add(new File([new Uint8Array(bytes)], 'image.png'));
        clipboardData.setData(
          'text/html',
          '<img src="https://example.org/a.png?b=1&amp;c=2">',
        );
        document.body.dispatchEvent(
          new ClipboardEvent('paste', {clipboardData, bubbles: true}),
        );
      },
      [...picture],
    );
    await app.button('Done').click();
    await app.tiles().click();
    await app.button('Info').click();
    await eventually(async () =>
      expect(
        await app.page.getByRole('dialog', {name: 'Info'}).innerText(),
      ).toContain('https://example.org/a.png?b=1&c=2'),
    );
    expect(app.problems).toEqual([]);
  } finally {
    await app.close();
  }
});
