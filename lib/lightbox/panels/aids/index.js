import {mdiCircleHalfFull} from '@mdi/js';

import {hasAids} from '../../../picture';
import AidsPanel from './AidsPanel';
import strings from './strings.json';

export default {
  name: 'aids',
  place: 'bottom',
  icon: mdiCircleHalfFull,
  Content: AidsPanel,
  when: ({kind, missing}) => kind !== 'model3d' && !missing,
  marked: ({aids}) => hasAids(aids),
  strings,
};
