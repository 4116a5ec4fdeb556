// Writes edited pictures as files.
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

const QUALITY = 95;
// An export's parts are encoded once more when they are joined.
const PART_QUALITY = 100;

/** `sourcesFor({region, scale})` gives pieces of the original, as `{rect, load}`. */
async function render(reference, {region, output}, sourcesFor) {
  const recipe = recipeOf(reference);
  const edit = beginEdit({original: reference, recipe, region, output});
  try {
    for (const {rect, load} of sourcesFor(edit.needs)) {
      const image = await decodeFile(await load());
      edit.add(image, rect);
      image.dispose();
    }
    return edit.finish();
  } finally {
    edit.dispose();
  }
}

function save(path, image, reference, quality) {
  const format = isLossless(reference) ? ImageFormat.PNG : ImageFormat.JPEG;
  return saveImage(path, image, format, quality).finally(() => image.dispose());
}

/**
 * The edited picture's thumbnail, preview or tile. `ensureSource(size)` resolves
 * to the path of a cached picture of the original.
 */
export async function bakePicture(reference, size, path, ensureSource) {
  const edited = displaySize(reference);
  const part =
    typeof size === 'object'
      ? {region: tilePiece(edited, size).rect, output: tileRect(edited, size)}
      : {output: fitWithin(edited, sideOf(size))};
  const image = await render(reference, part, ({region, scale}) =>
    piecesFor(reference, region, scale).map((piece) => ({
      rect: piece.rect,
      load: () => ensureSource(piece.size),
    })),
  );
  await save(path, image, reference, QUALITY);
}

/**
 * A `region` of the edited picture in its own pixels. `cutSource(rect)` resolves
 * to the path of that part of the original.
 */
export async function bakeRegion(reference, region, path, cutSource) {
  const image = await render(reference, {region, output: region}, (needs) => [
    {rect: needs.region, load: () => cutSource(needs.region)},
  ]);
  await save(path, image, reference, PART_QUALITY);
}
