import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import IconButton from '../../ui/IconButton';

/**
 * A button for a command. `label` is a string's key. It is given `run` and plain
 * values, and reads no context of the lightbox, so a page turn does not draw it.
 */
function CommandButton({
  command,
  run,
  label = `commands.${command}`,
  ...props
}) {
  const {t} = useTranslation('lightbox');
  return (
    <IconButton {...props} label={t(label)} onPress={() => run(command)} />
  );
}

export default memo(CommandButton);
