import {useTranslation} from 'react-i18next';

import Row from '../../ui/Row';
import {COMMANDS, isEnabled, runCommand} from '../commands';

/** The rows of a menu, for those of the commands that can run. */
export default function CommandRows({names, stage, onChosen}) {
  const {t} = useTranslation('board');
  return names
    .filter((name) => isEnabled(name, stage))
    .map((name) => (
      <Row
        key={name}
        icon={COMMANDS[name].icon}
        label={t(`commands.${name}`)}
        selected={COMMANDS[name].active?.(stage)}
        onPress={() => {
          onChosen();
          runCommand(name, stage);
        }}
      />
    ));
}
