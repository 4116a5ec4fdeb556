import v8 from 'node:v8';
import vm from 'node:vm';

import {
  unpackArchive,
  writeArchive,
} from '../../../lib/media/engine/bundles/archive';

const COUNT = 3000;
const FIRST = 500;

v8.setFlagsFromString('--expose-gc');
const collect = vm.runInNewContext('gc');
function heldBytes() {
  collect();
  return v8.getHeapStatistics().used_heap_size;
}

const nameOf = (index) => `originals/aa/${index}.jpg`;
const fileOf = (bytes) => ({
  size: bytes.length,
  read: async (start, end) => new Uint8Array(bytes.subarray(start, end)),
});
const quiet = {stopIfCancelled() {}, stillWorking() {}};

test('an export holds under 4 kB a file, and a restore under 2 kB', async () => {
  const held = {};
  const zip = Buffer.alloc(COUNT * 500);
  let end = 0;
  const files = Array.from({length: COUNT + 1}, (_, index) => ({
    name: index ? nameOf(index) : 'library.db',
    path: index,
  }));

  await writeArchive(
    {files},
    {
      ...quiet,
      exists: async () => true,
      async openFile(index) {
        if (index === FIRST || index === COUNT) held[index] = heldBytes();
        return fileOf(Buffer.from('jpeg'));
      },
      writeInPieces: (path, use) =>
        use((chunk) => {
          zip.set(chunk, end);
          end += chunk.length;
        }),
    },
  );
  expect((held[COUNT] - held[FIRST]) / (COUNT - FIRST)).toBeLessThan(4000);

  const before = heldBytes();
  await unpackArchive(
    {zip: {path: 'zip'}, folder: 'to'},
    {
      ...quiet,
      openFile: async () => fileOf(zip.subarray(0, end)),
      writeInPieces(path, use) {
        if (path === `to/${nameOf(COUNT)}`) held.restore = heldBytes();
        return use(() => {});
      },
    },
  );
  expect((held.restore - before) / COUNT).toBeLessThan(2000);
});
