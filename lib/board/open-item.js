import {newId} from '../db';

export const isClip = (stage, item) =>
  stage.referenceOf(item)?.kind === 'video';

/** Plays a clip in place of any other, or stops it. */
export function togglePlaying(stage, item) {
  if (!isClip(stage, item)) return;
  stage.update({playing: stage.playing === item.id ? null : item.id});
}

/** A reference opens in the lightbox, and a note or a palette for editing. */
export function openItem(stage, item) {
  const {id, type, refId} = item;
  if (type === 'note') stage.update({typing: {id, stepKey: newId()}});
  if (type === 'palette') stage.update({sheet: {name: 'palette', item}});
  if (stage.referenceOf(item)) {
    stage.update({playing: null});
    stage.showReference(refId);
  }
}
