import {mdiLinkVariantOff} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Icon from '../Icon';
import {RADIUS, TARGET} from '../theme';
import RelinkSheet from './RelinkSheet';

const styles = {
  target: {
    position: 'absolute',
    top: 0,
    left: 0,
    minWidth: TARGET,
    minHeight: TARGET,
    maxWidth: '100%',
    padding: 4,
  },
  badge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  pressed: {opacity: 0.7},
};

/** Lies on the corner of a missing reference's tile, and opens Relink. */
export default function MissingBadge({reference}) {
  const {t} = useTranslation('ui', {keyPrefix: 'links'});
  const {badge, onBadge} = useTheme().colors;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('relinkFile', {name: reference.fileName})}
        onPress={() => setOpen(true)}
        style={({pressed}) => [styles.target, pressed && styles.pressed]}>
        <View style={[styles.badge, {backgroundColor: badge}]}>
          <Icon name={mdiLinkVariantOff} size={14} color={onBadge} />
          <Text variant="labelMedium" style={{color: onBadge}}>
            {t('relink')}
          </Text>
        </View>
      </Pressable>
      {open && (
        <RelinkSheet reference={reference} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
