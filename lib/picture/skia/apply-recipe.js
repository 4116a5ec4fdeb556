// The one place where a recipe becomes pixels.
import {rectOf} from '../pieces';
import {cropRect, editedSize, sourceRegion} from '../recipe';
import {adjustingPaint} from './adjust';
import {blockMeans} from './pixelate';
import {beginImage, drawInto, redraw} from './surface';

function spanOfBlocks(start, length, limit, block) {
  const from = Math.floor(start / block) * block;
  const to = Math.min(limit, Math.ceil((start + length) / block) * block);
  return [from, to - from];
}

/** Grows `region` to whole blocks, so that a block is one colour across tiles. */
function wholeBlocks(region, edited, block) {
  const [x, width] = spanOfBlocks(region.x, region.width, edited.width, block);
  const [y, height] = spanOfBlocks(
    region.y,
    region.height,
    edited.height,
    block,
  );
  return {x, y, width, height};
}

function frame(canvas, region, output) {
  canvas.scale(output.width / region.width, output.height / region.height);
  canvas.translate(-region.x, -region.y);
}

/** Makes the canvas take the original's pixels. Read it upwards. */
function place(canvas, original, recipe) {
  const crop = cropRect(original, recipe);
  const edited = editedSize(original, recipe);
  const angle = (recipe.rotation * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)].map(Math.round);
  canvas.translate(edited.width / 2, edited.height / 2);
  canvas.scale(recipe.flipH ? -1 : 1, recipe.flipV ? -1 : 1);
  canvas.concat([cos, -sin, 0, sin, cos, 0, 0, 0, 1]);
  canvas.translate(-crop.x - crop.width / 2, -crop.y - crop.height / 2);
}

/**
 * Begins an image of size `output` that shows `region` of the edited picture.
 * `needs` is the `region` of the original to `add(image, rect)`, in as many pieces
 * as the caller likes, and the `scale` that they should have. Then `finish()`.
 */
export function beginEdit({original, recipe, output, region: wanted}) {
  const edited = editedSize(original, recipe);
  const region = wanted ?? rectOf(edited);
  const scale =
    Math.max(output.width, output.height) /
    Math.max(region.width, region.height);
  // Blocks no larger than the output's pixels would not show.
  const block = recipe.pixelate * scale > 1 ? recipe.pixelate : 0;
  const drawn = block ? wholeBlocks(region, edited, block) : region;
  const size = block
    ? {
        width: Math.ceil(drawn.width * scale),
        height: Math.ceil(drawn.height * scale),
      }
    : output;
  const {canvas, finish, dispose} = beginImage(size);
  frame(canvas, drawn, size);
  place(canvas, original, recipe);

  function pixelate(image) {
    const means = blockMeans(image, drawn, block);
    const width = means.width() * block;
    const height = means.height() * block;
    return redraw(means, output, (target) => {
      frame(target, region, output);
      drawInto(target, means, {...drawn, width, height}, {crisp: true});
    });
  }

  return {
    needs: {region: sourceRegion(original, recipe, drawn), scale},
    add(image, rect) {
      const paint = adjustingPaint(recipe);
      const crisp = scale === 1 && image.width() === rect.width;
      drawInto(canvas, image, rect, {paint, crisp});
      paint.dispose();
    },
    finish: () => (block ? pixelate(finish()) : finish()),
    dispose,
  };
}

/** The edited picture, from one `image` of the whole original at any scale. */
export function applyRecipe(image, job) {
  const edit = beginEdit(job);
  edit.add(image, rectOf(job.original));
  return edit.finish();
}
