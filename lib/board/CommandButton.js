import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import IconButton from '../ui/IconButton';
import {COMMANDS, isEnabled, runCommand} from './commands';
import {selectBoard} from './open-board';

export default function CommandButton({name, stage}) {
  const {t} = useTranslation('board');
  const enabled = useSelector((state) => isEnabled(name, selectBoard(state)));
  return (
    <IconButton
      icon={COMMANDS[name].icon}
      label={t(`commands.${name}`)}
      disabled={!enabled}
      onPress={() => runCommand(name, stage)}
    />
  );
}
