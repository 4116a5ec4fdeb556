import i18next from 'i18next';

import {copyText} from '../../platform/clipboard';
import {showToast} from '../overlays/toasts';

export const copyColour = (hex) =>
  copyText(hex).then(
    () => showToast(i18next.t('ui:copied', {text: hex})),
    () => showToast(i18next.t('ui:failure.not-copied')),
  );
