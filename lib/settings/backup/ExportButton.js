import {useTranslation} from 'react-i18next';
import {Text, useTheme} from 'react-native-paper';

import {exportLibrary} from '../../intake';
import {duringSystemUi} from '../../platform/away';
import {msStillNeeded, saveZip} from '../../platform/backup-file';
import {currentSettings} from '../../state/current-settings';
import Button from '../../ui/Button';
import {formatBytes} from '../../ui/format-bytes';
import {authenticate} from '../../ui/lock/authenticate';
import Sheet from '../../ui/overlays/Sheet';
import TaskSheet from './TaskSheet';
import {useTask} from './use-task';

const NAMES_SHOWN = 5;

async function exportAndSave({signal, onProgress}) {
  const locked = currentSettings().lockEnabled;
  const zip = await exportLibrary({locked, signal, onProgress});
  try {
    onProgress({step: 'saving', progress: 1});
    const saved = !signal.aborted && (await duringSystemUi(saveZip(zip.path)));
    return {zip, saved};
  } finally {
    setTimeout(zip.discard, msStillNeeded(zip.bytes));
  }
}

function Outcome({zip, saved, onClose}) {
  const {t} = useTranslation('settings', {keyPrefix: 'backup'});
  const {colors} = useTheme();
  const {references, bytes, damagedNames} = zip;
  return (
    <Sheet
      dialog
      title={t(saved ? 'export.done' : 'export.unsaved')}
      actions={<Button onPress={onClose}>{t('done')}</Button>}
      onClose={onClose}>
      <Text variant="bodyMedium">
        {saved
          ? t('export.summary', {count: references, size: formatBytes(bytes)})
          : t('export.unsavedHint')}
      </Text>
      {damagedNames.length > 0 && (
        <Text role="alert" variant="bodyMedium" style={{color: colors.danger}}>
          {t('export.damagedFiles', {
            count: damagedNames.length,
            names: damagedNames.slice(0, NAMES_SHOWN).join(', '),
          })}
        </Text>
      )}
    </Sheet>
  );
}

export default function ExportButton() {
  const {t} = useTranslation('settings', {keyPrefix: 'backup'});
  const task = useTask();
  const start = async () =>
    (await authenticate()) && task.run('preparing', exportAndSave);
  return (
    <>
      <Button onPress={start}>{t('export.title')}</Button>
      {task.state?.zip ? (
        <Outcome {...task.state} onClose={task.close} />
      ) : (
        task.state && <TaskSheet job="export" task={task} />
      )}
    </>
  );
}
