import {mdiShapeOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Menu from '../../ui/overlays/Menu';
import CommandButton from '../CommandButton';
import {COMMANDS} from '../commands';
import {SHAPES} from '../tools/shape';
import {useStageValue} from '../use-stage-value';
import Card from './Card';
import CommandRows from './CommandRows';
import ItemButton from './ItemButton';

export default function ToolBar({stage}) {
  const {t} = useTranslation('board');
  const tool = useStageValue(stage, () => stage.tool);
  const shaping = SHAPES.includes(tool);
  return (
    <Card>
      <CommandButton name="marquee" stage={stage} />
      <ItemButton name="note" stage={stage} />
      <ItemButton name="palette" stage={stage} />
      <Menu
        icon={shaping ? COMMANDS[tool].icon : mdiShapeOutline}
        label={t('shapes')}
        selected={shaping}>
        {(close) => (
          <CommandRows names={SHAPES} stage={stage} onChosen={close} />
        )}
      </Menu>
      <CommandButton name="connector" stage={stage} />
    </Card>
  );
}
