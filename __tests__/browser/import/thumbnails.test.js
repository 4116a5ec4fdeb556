const {launchApp} = require('../support/app');
const {picture, shownIn} = require('../support/imports');
const {emptyStored, hashesIn, storedFiles} = require('../support/storage');

let app;
let photo;
let thumbnail;

beforeEach(async () => {
  app = await launchApp();
  photo = await picture('first.jpg');
  await app.importFiles([photo]);
  thumbnail = await shownIn(app.tile(photo.name));
});
afterEach(() => app.close());

const copies = (...names) => names.map((name) => ({...photo, name}));

test('copies of a photo leave the thumbnail on screen as it is', async () => {
  await app.importFiles(copies('a.jpg', 'b.jpg', 'c.jpg'));
  for (const name of ['first.jpg', 'a.jpg', 'b.jpg', 'c.jpg'])
    expect(await shownIn(app.tile(name))).toEqual(thumbnail);
  expect(await storedFiles(app, 'cache')).toHaveLength(1);
  expect(app.problems).toEqual([]);
});

test('a thumbnail that a crash left empty is made again', async () => {
  const [path] = Object.keys(await hashesIn(app.page, 'cache'));
  await emptyStored(app, path);
  await app.restart();
  expect(await shownIn(app.tile(photo.name))).toEqual(thumbnail);
  expect(app.problems).toEqual([]);
});

test('importing the photo again fills its empty thumbnail', async () => {
  const whole = await hashesIn(app.page, 'cache');
  await emptyStored(app, Object.keys(whole)[0]);
  await app.importFiles(copies('a.jpg'));
  expect(await hashesIn(app.page, 'cache')).toEqual(whole);
});
