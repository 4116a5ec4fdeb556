import {openWithBundle} from '../load-bundle';
import {brandsOf} from './boxes';
import {textAt} from './bytes';

// Photos, Canon's RAW files and music come in the same container.
const NOT_VIDEO = /^(mif1|msf1|hei[cxms]|avi[fs]|crx |M4[ABP] )$/;

// QuickTime files from before brands start with one of these boxes.
const UNBRANDED = /^(moov|mdat|wide|free|skip)$/;

const open = openWithBundle('video');

export const mov = {
  format: 'mov',
  kind: 'video',
  extensions: ['mov', 'qt'],
  matches: (head) =>
    brandsOf(head)[0] === 'qt  ' ||
    (head[0] < 0x20 && UNBRANDED.test(textAt(head, 4, 4))),
  open,
};

export const mp4 = {
  format: 'mp4',
  kind: 'video',
  extensions: ['mp4', 'm4v'],
  matches(head) {
    const [major, ...others] = brandsOf(head);
    return Boolean(major) && !NOT_VIDEO.test(major) && !others.includes('mif1');
  },
  open,
};
