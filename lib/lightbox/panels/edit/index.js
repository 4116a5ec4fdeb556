import {mdiCropRotate} from '@mdi/js';

import strings from './strings.json';

export default {
  name: 'edit',
  place: 'bottom',
  icon: mdiCropRotate,
  route: 'Editor',
  when: ({kind}, {blank}) => kind === 'image' && !blank,
  strings,
};
