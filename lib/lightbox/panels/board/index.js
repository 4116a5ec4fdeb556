import {mdiViewGridPlusOutline} from '@mdi/js';

import AddToBoardPanel from './AddToBoardPanel';
import strings from './strings.json';

export default {
  name: 'board',
  place: 'bottom',
  icon: mdiViewGridPlusOutline,
  Content: AddToBoardPanel,
  // A board would show anything else as missing.
  when: ({shelf}) => shelf === 'library',
  strings,
};
