import {mdiCircleHalfFull} from '@mdi/js';

import {hasAids} from '../../../picture';
import AidsPanel from './AidsPanel';
import strings from './strings.json';

export default {
  name: 'aids',
  place: 'bottom',
  icon: mdiCircleHalfFull,
  Content: AidsPanel,
  when: ({kind}, {blank}) => kind !== 'model3d' && !blank,
  marked: ({aids}) => hasAids(aids),
  strings,
};
