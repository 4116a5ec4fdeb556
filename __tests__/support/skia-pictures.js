import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {device} from '@dr.pogodin/react-native-fs';
import {Skia} from '@shopify/react-native-skia';
import sharp from 'sharp';

import {fitWithin, ImageDecoder, levelSize, tileRect} from '../../lib/media';
import {readBytes, writeBytes} from '../../lib/platform/files';

let count = 0;

export const readStored = async (path) => Buffer.from(await readBytes(path));

async function joinWithSharp(parts, size, outPath, {lossless}) {
  const layers = await Promise.all(
    parts.map(async ({path, x, y}) => ({
      input: await readStored(path),
      left: x,
      top: y,
    })),
  );
  const joined = sharp({create: {...size, channels: 4, background: '#0000'}})
    .composite(layers)
    .toFormat(lossless ? 'png' : 'jpeg');
  await writeBytes(outPath, await joined.toBuffer());
}

/** sharp takes the place of the engine, which needs a WebView and has its own tests. */
export function decodeWithSharp() {
  device.reset();
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async (url) =>
      Skia.Data.fromBytes(await readFile(fileURLToPath(url))),
    );
  const convert = async (path, outPath, change) => {
    const image = sharp(await readStored(path));
    const changed = change(image, await image.metadata());
    await writeBytes(
      outPath,
      await changed.png({compressionLevel: 1}).toBuffer(),
    );
  };
  Object.entries({thumbnail: 512, preview: 2048}).forEach(([job, side]) =>
    jest
      .spyOn(ImageDecoder, job)
      .mockImplementation((path, outPath) =>
        convert(path, outPath, (image, size) =>
          image.resize(fitWithin(size, side)),
        ),
      ),
  );
  jest.spyOn(ImageDecoder, 'tile').mockImplementation((path, tile, outPath) =>
    convert(path, outPath, (image, size) => {
      const {x: left, y: top, width, height} = tileRect(size, tile);
      return image
        .resize(levelSize(size, tile.level))
        .extract({left, top, width, height});
    }),
  );
  jest
    .spyOn(ImageDecoder, 'region')
    .mockImplementation((path, {x: left, y: top, width, height}, outPath) =>
      convert(path, outPath, (image) =>
        image.extract({left, top, width, height}),
      ),
    );
  jest.spyOn(ImageDecoder, 'join').mockImplementation(joinWithSharp);
}

/** A PNG whose pixel at x, y is `colorAt(x, y)`: `[r, g, b]` or `[r, g, b, a]`. */
export function paintPng(width, height, colorAt) {
  const channels = colorAt(0, 0).length;
  const data = Buffer.alloc(width * height * channels);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(colorAt(x, y), (y * width + x) * channels);
    }
  }
  return sharp(data, {raw: {width, height, channels}}).png().toBuffer();
}

export async function storeReference(bytes, facts) {
  const {width, height, hasAlpha, format} = await sharp(bytes).metadata();
  const id = `picture${count++}`;
  const uri = `originals/pi/${id}.${format}`;
  await writeBytes(uri, bytes);
  return {
    ...{id, uri, width, height, hasAlpha},
    kind: 'image',
    contentHash: id,
    fileName: `study.${format}`,
    lossless: format === 'png',
    ...facts,
  };
}

/** `{width, height, data, at(x, y)}` of an encoded picture, as RGBA. */
export async function pixelsOf(bytes) {
  const {data, info} = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  const at = (x, y) => {
    const start = 4 * (y * width + x);
    return [...data.subarray(start, start + 4)];
  };
  return {width, height, data, at};
}
