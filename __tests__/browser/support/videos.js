// Clips made with ffmpeg, and ffmpeg's own frames to hold the app's against.
const {execFileSync, spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const present = spawnSync('ffmpeg', ['-version']).status === 0;
if (!present && process.env.CI) throw new Error('ffmpeg is missing');
if (!present) console.warn('Skipping the tests that need ffmpeg: not found');

const H264 = '-c:v libx264 -pix_fmt yuv420p -crf 16 -bf 3 -g 15';
const SMALL = {width: 256, height: 144};

/** Runs one ffmpeg command after another, each on the output of the last. */
function ffmpeg(input, commands, name) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'clip-'));
  try {
    let from = path.join(folder, 'input');
    if (input) fs.writeFileSync(from, input);
    commands.forEach((command, index) => {
      const to = path.join(folder, `${index}${path.extname(name)}`);
      const args = command.split(' ').map((arg) => (arg === 'IN' ? from : arg));
      execFileSync('ffmpeg', ['-v', 'fatal', ...args, to]);
      from = to;
    });
    return fs.readFileSync(from);
  } finally {
    fs.rmSync(folder, {recursive: true});
  }
}

/**
 * A file to import: 40 frames of 320 × 180 at 20 a second, no two alike. `source`
 * is a lavfi source such as 'color=white', and `remux` a second pass.
 */
function makeVideo(name, {source = 'testsrc2', encode = H264, remux} = {}) {
  const input = `${source}${source.includes('=') ? ':' : '='}s=320x180:r=20:d=2`;
  const commands = [`-f lavfi -i ${input} ${encode}`, remux].filter(Boolean);
  return {name, mimeType: 'video/mp4', buffer: ffmpeg(null, commands, name)};
}

const ROTATE_90 = Buffer.from(
  '000000000001000000000000ffff000000000000',
  'hex',
);

/** The same clip, with a quarter turn in its track's matrix. */
function rotated(file) {
  const buffer = Buffer.from(file.buffer);
  ROTATE_90.copy(buffer, buffer.indexOf('tkhd') + 44);
  return {...file, buffer};
}

/** The same clip with its edit list cut short, as a phone's trim leaves it. */
function trimmedTo(file, milliseconds) {
  const buffer = Buffer.from(file.buffer);
  buffer.writeUInt32BE(milliseconds, buffer.indexOf('elst') + 12);
  return {...file, buffer};
}

/** Every frame that ffmpeg gives, upright and small. */
function framesOf(video) {
  const {width, height} = SMALL;
  const scale = `format=gbrp,scale=${width}:${height}:flags=area,format=rgb24`;
  const command = `-i IN -an -vsync passthrough -vf ${scale} -f rawvideo`;
  const all = ffmpeg(video, [command], 'frames.raw');
  const length = width * height * 3;
  return Array.from({length: all.length / length}, (_, index) =>
    all.subarray(index * length, (index + 1) * length),
  );
}

function distance(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += (a[i] - b[i]) ** 2;
  return sum / a.length;
}

/**
 * The numbers of the frames that a picture is nearest to: one, unless the clip
 * stands still.
 */
function matchingFrames(picture, frames) {
  const [pixels] = framesOf(picture);
  const distances = frames.map((frame) => distance(frame, pixels));
  const nearest = Math.min(...distances);
  const best = frames[distances.indexOf(nearest)];
  // Past this, it is another picture: turned, blank or stretched.
  if (nearest > 300) return [];
  return frames.flatMap((frame, number) =>
    distance(frame, best) < 0.02 ? [number] : [],
  );
}

module.exports = {
  describeWithFfmpeg: present ? describe : describe.skip,
  framesOf,
  H264,
  HAS_FFMPEG: present,
  /** A clip in a codec that no browser has. */
  makeUnplayableVideo: (name) => makeVideo(name, {encode: '-c:v prores'}),
  makeVideo,
  matchingFrames,
  rotated,
  trimmedTo,
};
