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

/** The labelled buttons of the bottom bar. */
export default function Actions({panels, openPanel}) {
  const {t} = useTranslation('lightbox');
  const {colors} = useTheme();
  const {reference, look, run} = useLightbox();
  const renderAction = ({name, icon, route, marked, Control}) => {
    if (Control) return <Control key={name} reference={reference} />;
    const open = name === openPanel?.name;
    const color = open || marked?.(look) ? colors.accent : colors.text;
    return (
      <Touchable
        key={name}
        aria-expanded={route ? undefined : open}
        style={styles.action}
        onPress={() => run(name)}>
        <Icon name={icon} size={22} color={color} />
        <Text variant="labelMedium" style={{color}}>
          {t(`${name}.title`)}
        </Text>
      </Touchable>
    );
  };
  return <View style={styles.actions}>{panels.map(renderAction)}</View>;
}
