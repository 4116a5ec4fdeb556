import {
  mdiContentCopy,
  mdiShareVariantOutline,
  mdiTrayArrowDown,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {exportPicture} from '../../../picture';
import {copyImage} from '../../../platform/clipboard';
import {shareFile} from '../../../platform/share';
import {explainExportFailure} from '../../../ui/failures';
import {showToast} from '../../../ui/overlays/toasts';
import Row from '../../../ui/Row';
import Spinner from '../../../ui/Spinner';
import {originalFile} from './original-file';

/** The ways out of the app. One runs at a time, since a large export takes a while. */
export default function SendRows({reference}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'more'});
  const [running, setRunning] = useState(null);
  const isImage = reference.kind === 'image';
  const ways = [
    {
      name: 'share',
      icon: mdiShareVariantOutline,
      detail: t('shareDetail'),
      send: () => shareFile(originalFile(reference)),
    },
    isImage &&
      copyImage && {
        name: 'copyImage',
        icon: mdiContentCopy,
        send: () =>
          copyImage(exportPicture(reference).then(({path}) => path)).then(() =>
            showToast(t('imageCopied')),
          ),
      },
    isImage && {
      name: 'export',
      icon: mdiTrayArrowDown,
      detail: t('exportDetail'),
      send: () => exportPicture(reference).then(shareFile),
    },
  ].filter(Boolean);

  const start = ({name, send}) => {
    if (running) return;
    setRunning(name);
    send()
      .catch((error) => showToast(explainExportFailure(error)))
      .finally(() => setRunning(null));
  };
  return ways.map((way) => (
    <Row
      key={way.name}
      icon={way.icon}
      label={t(way.name)}
      detail={way.detail}
      trailing={running === way.name && <Spinner />}
      onPress={() => start(way)}
    />
  ));
}
