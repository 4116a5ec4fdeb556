import {mdiTrayArrowDown} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Portal, Text, useTheme} from 'react-native-paper';

import Icon from '../ui/Icon';
import {RADIUS} from '../ui/theme';

const styles = {
  cover: {...StyleSheet.absoluteFill, padding: 16, pointerEvents: 'none'},
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS,
  },
};

/** Dark in both themes, since it may cover the lightbox. */
export default function DropHighlight() {
  const {t} = useTranslation('import');
  const {badge, onBadge} = useTheme().colors;
  return (
    <Portal>
      <View style={[styles.cover, {backgroundColor: badge}]}>
        <View style={[styles.frame, {borderColor: onBadge}]}>
          <Icon name={mdiTrayArrowDown} size={48} color={onBadge} />
          <Text variant="titleMedium" style={{color: onBadge}}>
            {t('drop')}
          </Text>
        </View>
      </View>
    </Portal>
  );
}
