import {FilterMode, MipmapMode} from '@shopify/react-native-skia';

import {aspectOf} from '../../picture';
import {fitInside} from '../geometry';
import {loadingMarks, missingMarks, ownBox, playMarks} from '../marks';
import {toRect} from './brushes';
import {paintMarks, paintOf} from './paint-marks';

const wholeOf = (image) => ({
  x: 0,
  y: 0,
  width: image.width(),
  height: image.height(),
});

/** The phone's Skia throws on an undefined paint, so "none" is null. */
function drawLayer(canvas, {image, source, box}, backing, paint) {
  if (backing) canvas.drawRect(toRect(box), backing);
  canvas.drawImageRectOptions(
    image,
    source ?? wholeOf(image),
    toRect(box),
    FilterMode.Linear,
    MipmapMode.Nearest,
    paint,
  );
}

/** A tile's box is on the board, as if the item were not turned. */
function drawTile(canvas, item, {image, box}, backing) {
  const own = {...box, x: box.x - item.x, y: box.y - item.y};
  // Soft edges would show as seams between tiles.
  backing?.setAntiAlias(false);
  drawLayer(canvas, {image, box: own}, backing, null);
  backing?.setAntiAlias(true);
}

export function paintReference(canvas, item, scene) {
  const {colors, references, textures, lifted, exporting} = scene;
  const reference = references.get(item.refId);
  const {image, source, failed, tiles} = textures.of(item);
  if (!reference || !image) {
    const marksOf = reference === null || failed ? missingMarks : loadingMarks;
    paintMarks(canvas, marksOf(item, colors));
    return;
  }
  // An edit can change a picture's proportions after it was placed.
  const box = fitInside(ownBox(item), aspectOf(reference));
  const smooth = paintOf(colors.pictureBacking);
  const backing = reference.hasAlpha ? smooth : null;
  drawLayer(
    canvas,
    {image, source, box},
    backing,
    item.rotation ? smooth : null,
  );
  if (!lifted) tiles.forEach((tile) => drawTile(canvas, item, tile, backing));
  if (reference.kind === 'video' && !exporting) {
    paintMarks(canvas, playMarks(item, colors));
  }
}
