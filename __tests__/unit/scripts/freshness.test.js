import fs from 'node:fs';
import path from 'node:path';
import {isInstalled} from '../../../scripts/install-packages';
import {sourceHash} from '../../../scripts/source-hash';
import {tempProject} from './temp-project';

const project = tempProject();

describe('packages count as installed', () => {
  const react = {'node_modules/react': {version: '19.0.0'}};
  const wanted = (packages) =>
    project.write({'package-lock.json': {packages: {'': {}, ...packages}}});
  const installed = (packages) =>
    project.write({'node_modules/.package-lock.json': {packages}});

  test('not on a fresh clone, nor after an interrupted install', () => {
    wanted(react);
    expect(isInstalled(project.root)).toBe(false);
    project.write({'node_modules/react/index.js': ''});
    expect(isInstalled(project.root)).toBe(false);
  });

  test('without the optional packages of other systems', () => {
    wanted({...react, 'node_modules/mac': {version: '1.0.0', optional: true}});
    installed(react);
    expect(isInstalled(project.root)).toBe(true);
  });

  test.each([
    ['a new version', {'node_modules/react': {version: '19.0.1'}}],
    ['a new package', {'node_modules/next': {version: '16.0.0'}}],
  ])('not once the lock file has %s', (_, change) => {
    wanted({...react, ...change});
    installed(react);
    expect(isInstalled(project.root)).toBe(false);
  });
});

describe('the source hash', () => {
  let before;

  beforeEach(() => {
    project.write({'App.js': 'app', 'lib/board/index.js': 'board'});
    before = sourceHash(project.root);
  });

  test.each([
    'App.js',
    'package-lock.json',
    'lib/board/index.js',
    'lib/board/strings.json',
    'pages/index.js',
    'public/icon.svg',
    'scripts/build-assets.js',
  ])('changes with %s', (name) => {
    project.write({[name]: 'edited'});
    expect(sourceHash(project.root)).not.toBe(before);
  });

  test('changes when a file is renamed', () => {
    const folder = path.join(project.root, 'lib/board');
    fs.renameSync(`${folder}/index.js`, `${folder}/index.web.js`);
    expect(sourceHash(project.root)).not.toBe(before);
  });

  test.each([
    'README.md',
    '__tests__/board.test.js',
    'lib/.DS_Store',
    'out/index.html',
    'public/media/engine.js',
    'public/vendor/canvaskit.wasm',
  ])('ignores %s', (name) => {
    project.write({[name]: 'edited'});
    expect(sourceHash(project.root)).toBe(before);
  });
});
