import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Icon from '../../ui/Icon';
import {TARGET} from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import {useLightbox} from '../context';

const styles = {
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  action: {
    flexGrow: 1,
    minWidth: 80,
    maxWidth: 200,
    minHeight: TARGET + 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
};

const Action = memo(({panel: {name, icon, route}, open, marked, run}) => {
  const {t} = useTranslation('lightbox');
  const {colors} = useTheme();
  const color = open || marked ? colors.accent : colors.text;
  return (
    <Touchable
      aria-expanded={route ? undefined : open}
      style={styles.action}
      onPress={() => run(name)}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="labelMedium" style={{color}}>
        {t(`${name}.title`)}
      </Text>
    </Touchable>
  );
});

/** The labelled buttons of the bottom bar. */
export default function Actions({panels, openPanel}) {
  const {reference, look, run} = useLightbox();
  const renderAction = (panel) =>
    panel.Control ? (
      <panel.Control key={panel.name} reference={reference} />
    ) : (
      <Action
        key={panel.name}
        panel={panel}
        open={panel === openPanel}
        marked={panel.marked?.(look)}
        run={run}
      />
    );
  return <View style={styles.actions}>{panels.map(renderAction)}</View>;
}
