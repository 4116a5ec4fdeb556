import {createSideFileFinder} from '../../lib/intake/match-side-file';

function found(named, paths) {
  const [model, ...others] = ['set/bust/a.obj', ...paths].map((path) => {
    const folders = path.split('/');
    return {name: folders.pop(), folders, path};
  });
  return createSideFileFinder([model, ...others])(named, model)?.path;
}

test.each([
  ['maps/skin.png', 'set/bust/maps/skin.png', ['set/bust/skin.png']],
  ['.\\Maps\\SKIN.PNG', 'set/bust/maps/skin.png', ['set/bust/old/skin.png']],
  ['C:\\art\\new\\skin.png', 'set/bust/new/skin.png', ['set/bust/skin.png']],
  ['../../shared/skin.png', 'shared/skin.png', ['set/bust/skin.png']],
  ['skin.png', 'set/textures/skin.png', ['set/hand/skin.png']],
  ['Skin.png', 'set/bust/Skin.png', ['set/bust/skin.png']],
  ['my%20skin.png', 'set/bust/my skin.png', []],
  ['my%20skin.png', 'set/bust/my%20skin.png', ['set/bust/my skin.png']],
  ['"50% grey.png"', 'set/bust/50% grey.png', []],
  ['caf\u00e9.png', 'set/bust/cafe\u0301.png', []],
])('%s means %s', (named, meant, others) => {
  expect(found(named, [...others, meant])).toBe(meant);
});

test('a namesake in an unrelated folder is not taken, nor the model itself', () => {
  expect(
    found('skin.png', ['set/hand/skin.png', 'photos/skin.png']),
  ).toBeUndefined();
  expect(found('a.obj', [])).toBeUndefined();
});

test('models that use the same names look only at their own files', () => {
  let looks = 0;
  const fileIn = (folder, name) => ({
    name,
    get folders() {
      looks += 1;
      return ['models', folder];
    },
  });
  const pairs = Array.from({length: 500}, (_, number) =>
    ['scene.gltf', 'scene.bin'].map((name) => fileIn(String(number), name)),
  );
  const find = createSideFileFinder(pairs.flat());

  expect(pairs.every(([model, bin]) => find('scene.bin', model) === bin)).toBe(
    true,
  );
  expect(looks).toBeLessThan(10 * pairs.length);
});
