import {mdiImageOffOutline} from '@mdi/js';
import {FilterMode, MipmapMode, Skia} from '@shopify/react-native-skia';

import {aspectOf} from '../../picture';
import {centreOf, fitInside} from '../geometry';
import {toRect} from './brushes';

const ICON_SIDE = 24;
const ICON_SHARE = 0.3;

const drawImage = (canvas, image, box) =>
  canvas.drawImageRectOptions(
    image,
    {x: 0, y: 0, width: image.width(), height: image.height()},
    toRect(box),
    FilterMode.Linear,
    MipmapMode.Linear,
  );

function drawMissingMark(canvas, item, brushes) {
  const {x, y} = centreOf(item);
  const scale = (ICON_SHARE * Math.min(item.w, item.h)) / ICON_SIDE;
  const icon = Skia.Path.MakeFromSVGString(mdiImageOffOutline);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  canvas.translate(-ICON_SIDE / 2, -ICON_SIDE / 2);
  canvas.drawPath(icon, brushes.icon);
  canvas.restore();
  icon.dispose();
}

export function paintReference(canvas, item, scene) {
  const {brushes, references, textures, lifted} = scene;
  const reference = references.get(item.refId);
  const {image, failed, tiles} = textures.of(item);
  if (!reference || !image) {
    canvas.drawRect(toRect(item), brushes.placeholder);
    if (reference === null || failed) drawMissingMark(canvas, item, brushes);
    return;
  }
  // An edit can change a picture's proportions after it was placed.
  const box = fitInside(item, aspectOf(reference));
  const layers = [{image, box}, ...(lifted ? [] : tiles)];
  for (const layer of layers) {
    if (reference.hasAlpha) canvas.drawRect(toRect(layer.box), brushes.backing);
    drawImage(canvas, layer.image, layer.box);
  }
}
