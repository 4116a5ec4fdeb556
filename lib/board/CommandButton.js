import {useTranslation} from 'react-i18next';

import IconButton from '../ui/IconButton';
import {COMMANDS, isEnabled, runCommand} from './commands';
import {useStageValue} from './use-stage-value';

/** An `optional` button shows only while its command can run. */
export default function CommandButton({name, stage, optional}) {
  const {t} = useTranslation('board');
  const {icon, active: isActive} = COMMANDS[name];
  const enabled = useStageValue(stage, () => isEnabled(name, stage));
  const active = useStageValue(stage, () => isActive?.(stage));
  if (optional && !enabled) return null;
  return (
    <IconButton
      icon={icon}
      label={t(`commands.${name}`)}
      active={active}
      selected={active}
      disabled={!enabled}
      onPress={() => runCommand(name, stage)}
    />
  );
}
