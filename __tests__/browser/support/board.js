const sharp = require('sharp');

const {eventually} = require('./app');

const COLOURS = {red: [200, 40, 40], green: [40, 160, 60], blue: [40, 60, 200]};

const asFile = async (name, image) => ({
  name: `${name}.png`,
  mimeType: 'image/png',
  buffer: await image.png().toBuffer(),
});

/** A picture of one colour, by which a screenshot shows where it is. */
function flatPicture(name, width, height) {
  const [r, g, b] = COLOURS[name];
  return asFile(
    name,
    sharp({create: {width, height, channels: 3, background: {r, g, b}}}),
  );
}

/** Black and white columns one pixel wide: grey in any smaller copy. */
function stripedPicture(width, height) {
  const pixels = Buffer.alloc(width * height, Buffer.from([0, 255]));
  return asFile('stripes', sharp(pixels, {raw: {width, height, channels: 1}}));
}

const shifted = (box, dx, dy) => ({...box, x: box.x + dx, y: box.y + dy});
const around = ({x, y}, w, h) => ({x: x - w / 2, y: y - h / 2, w, h});
const middle = ({x, y, w, h}) => ({x: x + w / 2, y: y + h / 2});

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Looks at and handles the open board as a user does. Points are the page's. */
function boardOf(app) {
  const canvas = () => app.page.getByTestId('board-canvas');
  const tray = () => app.page.getByRole('region', {name: 'References'});

  async function area() {
    const {x, y, width, height} = await canvas().boundingBox();
    return {x, y, w: width, h: height};
  }

  async function pixels({x, y, w, h}) {
    const shot = await app.page.screenshot({clip: {x, y, width: w, height: h}});
    return sharp(shot).removeAlpha().raw().toBuffer({resolveWithObject: true});
  }

  /** The box around everything of a colour on the canvas, or null. */
  async function find(name) {
    const clip = await area();
    const {data, info} = await pixels(clip);
    const [r, g, b] = COLOURS[name];
    let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
    for (let at = 0; at < data.length; at += 3) {
      const off =
        Math.abs(data[at] - r) +
        Math.abs(data[at + 1] - g) +
        Math.abs(data[at + 2] - b);
      if (off <= 8) {
        const x = (at / 3) % info.width;
        const y = Math.floor(at / 3 / info.width);
        [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
        [top, bottom] = [Math.min(top, y), y + 1];
      }
    }
    if (right < 0) return null;
    return {
      x: clip.x + left,
      y: clip.y + top,
      w: right - left,
      h: bottom - top,
    };
  }

  /** Drags each `[from, to]` at once. Only touch can have more than one. */
  async function drag(device, ...paths) {
    const session = await app.context.newCDPSession(app.page);
    const send = ([touchType, mouseType], share) => {
      const points = paths.map(([from, to], id) => ({
        id,
        ...between(from, to, share),
      }));
      return device === 'touch'
        ? session.send('Input.dispatchTouchEvent', {
            type: touchType,
            touchPoints: touchType === 'touchEnd' ? [] : points,
          })
        : session.send('Input.dispatchMouseEvent', {
            type: mouseType,
            x: points[0].x,
            y: points[0].y,
            button: 'left',
            buttons: mouseType === 'mouseReleased' ? 0 : 1,
            clickCount: 1,
            pointerType: device,
          });
    };
    await send(['touchStart', 'mousePressed'], 0);
    for (let step = 1; step <= 8; step++)
      await send(['touchMove', 'mouseMoved'], step / 8);
    await send(['touchEnd', 'mouseReleased'], 1);
    await session.detach();
  }

  return {
    area,
    canvas,
    drag,
    find,
    pixels,
    tray,
    tile: (name) => tray().getByRole('button', {name: `${name}.png`}),
    zoom: () => app.page.getByTestId('board-zoom').textContent(),
    async create() {
      await app.openTab('Boards');
      await app.button('New board').click();
      await canvas().waitFor();
    },
    /** Waits until a colour fills this box, give or take its soft edge. */
    shows: (name, box) =>
      eventually(async () => {
        const found = await find(name);
        const off = (key) => Math.abs(found[key] - box[key]) > 3;
        if (!found || ['x', 'y', 'w', 'h'].some(off)) {
          throw new Error(
            `${name} is at ${JSON.stringify(found)}, not ${JSON.stringify(box)}`,
          );
        }
        return found;
      }),
  };
}

module.exports = {
  around,
  shifted,
  boardOf,
  flatPicture,
  middle,
  stripedPicture,
};
