import {mdiChevronDown, mdiChevronUp, mdiShareVariantOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, useTheme} from 'react-native-paper';

import {sharePlatform} from '../platform/inbox';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

const styles = {
  // Lined up with the row's label.
  how: {paddingLeft: 44, paddingRight: 12, paddingBottom: 8},
};

/** A share starts in the other app, so this row can only say how. */
export default function ShareRow() {
  const {t} = useTranslation('import');
  const {colors} = useTheme();
  const [open, setOpen] = useState(false);
  const arrow = open ? mdiChevronUp : mdiChevronDown;
  return (
    <>
      <Row
        icon={mdiShareVariantOutline}
        label={t('share.title')}
        detail={t('copies')}
        trailing={<Icon name={arrow} size={20} color={colors.secondaryText} />}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Text variant="bodyMedium" style={styles.how}>
          {t(`share.how.${sharePlatform}`)}
        </Text>
      )}
    </>
  );
}
