import aids from './aids';
import board from './board';
import edit from './edit';
import colour from './colour';
import info from './info';
import more from './more';
import shortcuts from './shortcuts';
import similar from './similar';

/**
 * One row and one folder a panel, in the order of their buttons. A row has:
 * - `name`, which is also its command, and `strings` (with a `title`), which
 *   are found under `lightbox:<name>`
 * - `place` ('top' or 'bottom') and `icon`, when it has a button
 * - one of `Content`, shown in the side panel or sheet (`scrolls: false` when it
 *   brings its own list); `route`, opened with `{id}`; and `Control`, which is
 *   drawn in the button's place, as for a menu
 * - optionally `when(reference, {blank})`, where `blank` says that a message has
 *   taken the picture's place, and `marked(look)` to tint its button
 * `Content` and `Control` are given the `reference`, and stay mounted while paging.
 */
export const PANELS = [
  info,
  more,
  aids,
  edit,
  similar,
  board,
  shortcuts,
  colour,
];
