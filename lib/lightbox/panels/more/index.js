import {mdiDotsVertical} from '@mdi/js';

import MorePanel from './MorePanel';
import strings from './strings.json';

export default {
  name: 'more',
  place: 'top',
  icon: mdiDotsVertical,
  Content: MorePanel,
  strings,
};
