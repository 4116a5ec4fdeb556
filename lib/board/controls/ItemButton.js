import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';

import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import {COMMANDS, runCommand} from '../commands';
import Pullable from '../drag/Pullable';
import Card from './Card';

const styles = {ghost: {padding: 20}};

/** Adds a note or a palette: in a free spot when pressed, or where it is dragged. */
export default function ItemButton({name, stage}) {
  const {t} = useTranslation('board');
  const {colors} = useTheme();
  const {icon} = COMMANDS[name];
  const ghost = (
    <Card style={styles.ghost}>
      <Icon name={icon} size={40} color={colors.text} />
    </Card>
  );
  return (
    <Pullable
      way="any"
      ghost={ghost}
      onDrop={(_, point) => runCommand(name, stage, point)}>
      {(unlessPulled) => (
        <IconButton
          icon={icon}
          label={t(`commands.${name}`)}
          onPress={unlessPulled(() => runCommand(name, stage))}
        />
      )}
    </Pullable>
  );
}
