import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar, Text, useTheme} from 'react-native-paper';

import Button from '../../ui/Button';
import Sheet from '../../ui/overlays/Sheet';
import {useKeepAwake} from '../../ui/use-keep-awake';
import {causeOf} from './causes';

const styles = {track: {height: 4}};

// Only the button stops a long job, never a stray tap beside the sheet.
const stayOpen = () => {};

function Progress({label, progress}) {
  useKeepAwake();
  return (
    <>
      <Text variant="bodyMedium" aria-live="polite">
        {label}
      </Text>
      <View style={styles.track}>
        <ProgressBar aria-label={label} progress={progress ?? 0} />
      </View>
    </>
  );
}

/** A running or failed `task`. `job` is 'export' or 'restore'. */
export default function TaskSheet({job, task}) {
  const {t} = useTranslation('settings', {keyPrefix: 'backup'});
  const {colors} = useTheme();
  const {step, progress, error} = task.state;
  const action = error ? (
    <Button onPress={task.close}>{t('close')}</Button>
  ) : (
    <Button onPress={task.cancel}>{t('cancel')}</Button>
  );
  return (
    <Sheet
      dialog
      title={t(`${job}.${error ? 'failed' : 'title'}`)}
      actions={action}
      onClose={error ? task.close : stayOpen}>
      {error ? (
        <>
          <Text
            role="alert"
            variant="bodyMedium"
            style={{color: colors.danger}}>
            {t(...causeOf(error, job))}
          </Text>
          <Text variant="bodyMedium">{t('untouched')}</Text>
        </>
      ) : (
        <Progress label={t(`step.${step}`)} progress={progress} />
      )}
    </Sheet>
  );
}
