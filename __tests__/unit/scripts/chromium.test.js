import path from 'node:path';
import {findChromium} from '../../../scripts/chromium';
import {tempProject} from './temp-project';

const project = tempProject();
const inProject = (name) => path.join(project.root, name);

beforeEach(() => project.write({'bin/google-chrome': '', 'my/browser': ''}));

test('finds a browser in any folder of PATH', () => {
  const PATH = ['empty', 'bin'].map(inProject).join(path.delimiter);
  expect(findChromium({PATH})).toBe(inProject('bin/google-chrome'));
});

test('prefers CHROMIUM_PATH', () => {
  const env = {PATH: inProject('bin'), CHROMIUM_PATH: inProject('my/browser')};
  expect(findChromium(env)).toBe(inProject('my/browser'));
});

test.each(['my/typo', 'my'])('refuses CHROMIUM_PATH=%s', (name) => {
  const env = {PATH: inProject('bin'), CHROMIUM_PATH: inProject(name)};
  expect(() => findChromium(env)).toThrow('CHROMIUM_PATH is not a file');
});
