import {once} from 'node:events';
import path from 'node:path';
import {DEFAULT_PORT, portFrom, requireFreePort} from '../../../scripts/port';
import {serve} from '../../../scripts/server';
import {tempProject} from './temp-project';

const project = tempProject();
let server;
let port;

const get = (name, headers) =>
  fetch(`http://127.0.0.1:${port}/${name}`, {headers});

beforeEach(async () => {
  project.write({'out/index.html': 'first build'});
  server = await serve({dir: path.join(project.root, 'out'), port: 0});
  ({port} = server.address());
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('the server', () => {
  test('listens on loopback only', () => {
    expect(server.address().address).toBe('127.0.0.1');
  });

  test.each([
    ['engine.wasm', 'application/wasm'],
    ['worker.mjs', 'text/javascript'],
    ['app.js', 'text/javascript'],
    ['icon.svg', 'image/svg+xml'],
  ])('sends %s as %s', async (name, type) => {
    project.write({[`out/${name}`]: 'content'});
    expect((await get(name)).headers.get('content-type')).toBe(type);
  });

  test('lets the browser keep a file only until it is rebuilt', async () => {
    const {headers} = await get('');
    expect(headers.get('cache-control')).toBe('no-cache');
    const cached = {'if-none-match': headers.get('etag')};
    expect((await get('', cached)).status).toBe(304);

    project.write({'out/index.html': 'the second build'});
    expect(await (await get('', cached)).text()).toBe('the second build');
  });

  test('allows the page no origin but its own', async () => {
    const policy = (await get('')).headers.get('content-security-policy');
    expect(policy).toMatch(/^default-src 'self'/);
    expect(policy).not.toMatch(/\*|https?:|wss?:/);
  });

  test('answers 404 for a file that the build lacks', async () => {
    expect((await get('missing.js')).status).toBe(404);
  });
});

describe('the port', () => {
  test('never changes, since the library belongs to it', () => {
    expect(DEFAULT_PORT).toBe(4780);
    expect(portFrom({})).toBe(DEFAULT_PORT);
    expect(portFrom({PORT: ''})).toBe(DEFAULT_PORT);
  });

  test('follows PORT', () => {
    expect(portFrom({PORT: '8123'})).toBe(8123);
  });

  test.each(['abc', '0', '70000', '80.5'])('cannot be "%s"', (PORT) => {
    expect(() => portFrom({PORT})).toThrow(`not "${PORT}"`);
  });

  test('is refused while taken, and accepted once free', async () => {
    await expect(requireFreePort(port)).rejects.toThrow(
      `Port ${port} is in use`,
    );
    await once(server.close(), 'close');
    await expect(requireFreePort(port)).resolves.toBeUndefined();
  });
});
