import {useTranslation} from 'react-i18next';
import {Text, useTheme} from 'react-native-paper';

import {canLink} from '../platform/link-pickers';
import Choice from '../ui/fields/Choice';

/** Whether this import of files or a folder copies them or links them. */
export default function CopyOrLink({linking, onChange}) {
  const {t} = useTranslation('import', {keyPrefix: 'mode'});
  const {colors} = useTheme();
  const options = [
    {value: false, label: t('copy')},
    {value: true, label: t('link'), disabled: !canLink},
  ];
  return (
    <>
      <Choice
        label={t('label')}
        options={options}
        value={linking}
        onChange={onChange}
      />
      {!canLink && (
        <Text variant="bodySmall" style={{color: colors.secondaryText}}>
          {t('cannotLink')}
        </Text>
      )}
    </>
  );
}
