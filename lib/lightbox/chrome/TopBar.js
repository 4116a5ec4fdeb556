import {mdiClose, mdiDeleteRestore, mdiHeart, mdiHeartOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import IconButton from '../../ui/IconButton';
import {useLightbox} from '../context';
import CommandButton from './CommandButton';
import Scrim from './Scrim';

const styles = {
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
  },
  titles: {flex: 1, paddingHorizontal: 6, paddingVertical: 4},
};

export default function TopBar({sequence, panels, openPanel, insets}) {
  const {t} = useTranslation('lightbox');
  const {colors} = useTheme();
  const {reference, run, remove} = useLightbox();
  const {ids, index, guest, listed} = sequence;
  const position = guest
    ? t('outsideView')
    : t('position', {position: index + 1, count: ids.length});
  return (
    <Scrim edge="top" style={insets}>
      <View style={styles.bar}>
        <CommandButton command="close" run={run} icon={mdiClose} />
        <View aria-live="polite" style={styles.titles}>
          <Text
            role="heading"
            aria-level={1}
            variant="titleSmall"
            numberOfLines={1}
            ellipsizeMode="middle">
            {reference.fileName}
          </Text>
          <Text variant="bodySmall" style={{color: colors.secondaryText}}>
            {listed ? position : '\u00a0'}
          </Text>
        </View>
        {reference.trashedAt ? (
          <IconButton
            icon={mdiDeleteRestore}
            label={t('restore')}
            onPress={remove}
          />
        ) : (
          <CommandButton
            command="favourite"
            run={run}
            icon={reference.favourite ? mdiHeart : mdiHeartOutline}
            active={reference.favourite}
          />
        )}
        {panels.map(({name, icon, Control}) =>
          Control ? (
            <Control key={name} reference={reference} />
          ) : (
            <CommandButton
              key={name}
              command={name}
              run={run}
              icon={icon}
              label={`${name}.title`}
              active={name === openPanel?.name}
            />
          ),
        )}
      </View>
    </Scrim>
  );
}
