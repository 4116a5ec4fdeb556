import {mdiInformationOutline} from '@mdi/js';

import InfoPanel from './InfoPanel';
import strings from './strings.json';

export default {
  name: 'info',
  place: 'top',
  icon: mdiInformationOutline,
  Content: InfoPanel,
  strings,
};
