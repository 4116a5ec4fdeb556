import {mdiImageSearchOutline} from '@mdi/js';

import SimilarPanel from './SimilarPanel';
import strings from './strings.json';

export default {
  name: 'similar',
  place: 'bottom',
  icon: mdiImageSearchOutline,
  Content: SimilarPanel,
  scrolls: false,
  when: ({perceptualHash}) => Boolean(perceptualHash),
  strings,
};
