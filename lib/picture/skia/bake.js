// Writes edited pictures as files. `ensureSource(size)` resolves to the path of
// a cached picture of the original.
import {ImageFormat} from '@shopify/react-native-skia';

import {fitWithin, tileRect} from '../../media';
import {saveImage} from '../../platform/skia';
import {displaySize} from '../display-size';
import {isLossless} from '../encoding';
import {piecesFor, tilePiece} from '../pieces';
import {recipeOf} from '../recipe';
import {sideOf} from '../texture-sizes';
import {beginEdit} from './apply-recipe';
import {decodeFile} from './decode';
import {beginImage, drawInto} from './surface';

const QUALITY = 95;
const EXPORT_PART_SIDE = 2048;

async function render(reference, {region, output}, ensureSource) {
  const recipe = recipeOf(reference);
  const edit = beginEdit({original: reference, recipe, region, output});
  try {
    const {region: source, scale} = edit.needs;
    for (const {size, rect} of piecesFor(reference, source, scale)) {
      const image = await decodeFile(await ensureSource(size));
      edit.add(image, rect);
      image.dispose();
    }
    return edit.finish();
  } finally {
    edit.dispose();
  }
}

function save(path, image, lossless) {
  const format = lossless ? ImageFormat.PNG : ImageFormat.JPEG;
  return saveImage(path, image, format, QUALITY).finally(() => image.dispose());
}

/** The edited picture's thumbnail, preview or tile. */
export async function bakePicture(reference, size, path, ensureSource) {
  const edited = displaySize(reference);
  const part =
    typeof size === 'object'
      ? {region: tilePiece(edited, size).rect, output: tileRect(edited, size)}
      : {output: fitWithin(edited, sideOf(size))};
  const image = await render(reference, part, ensureSource);
  await save(path, image, isLossless(reference));
}

/** The edited picture at its full size, put together a part at a time. */
export async function bakeFullSize(reference, path, ensureSource) {
  const edited = displaySize(reference);
  const {canvas, finish, dispose} = beginImage(edited);
  try {
    for (let y = 0; y < edited.height; y += EXPORT_PART_SIDE) {
      for (let x = 0; x < edited.width; x += EXPORT_PART_SIDE) {
        const width = Math.min(EXPORT_PART_SIDE, edited.width - x);
        const height = Math.min(EXPORT_PART_SIDE, edited.height - y);
        const region = {x, y, width, height};
        const part = {region, output: region};
        const image = await render(reference, part, ensureSource);
        drawInto(canvas, image, region, {crisp: true});
        image.dispose();
      }
    }
    await save(path, finish(), isLossless(reference));
  } finally {
    dispose();
  }
}
