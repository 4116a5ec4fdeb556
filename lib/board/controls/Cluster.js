import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useSelector} from 'react-redux';

import IconButton from '../../ui/IconButton';
import {MONOSPACE} from '../../ui/theme';
import CommandButton from '../CommandButton';
import {COMMANDS, runCommand} from '../commands';
import {selectPen} from '../pen';
import {TOOLS} from '../tools';
import {useStageValue} from '../use-stage-value';
import Card from './Card';
import PenBar from './PenBar';
import SelectionBar from './SelectionBar';
import {inkOn} from './tint';

const styles = StyleSheet.create({
  cluster: {alignItems: 'flex-end', gap: 10, pointerEvents: 'box-none'},
  row: {flexDirection: 'row', gap: 10, pointerEvents: 'box-none'},
  zoom: {minWidth: 40, textAlign: 'center', fontFamily: MONOSPACE},
});

/** Its own component, so that a pinch renders nothing else. */
function Zoom({stage}) {
  const {t} = useTranslation('board');
  const percent = useStageValue(stage, () =>
    Math.round(stage.camera.zoom * 100),
  );
  return (
    <Text testID="board-zoom" variant="bodyMedium" style={styles.zoom}>
      {t('canvas.zoom', {percent})}
    </Text>
  );
}

/** Switches between drawing and moving, and has the pen's colour while it draws. */
function PenToggle({stage, drawing}) {
  const {t} = useTranslation('board');
  const {colour} = useSelector(selectPen);
  return (
    <Card>
      <IconButton
        icon={COMMANDS.pen.icon}
        label={t('commands.pen')}
        aria-pressed={drawing}
        accessibilityState={{selected: drawing}}
        color={drawing ? inkOn(colour) : undefined}
        tint={drawing ? colour : undefined}
        onPress={() => runCommand('pen', stage)}
      />
    </Card>
  );
}

/** The controls at the canvas's bottom right: one row, and another for the job in hand. */
export default function Cluster({stage}) {
  const tool = useStageValue(stage, () => stage.tool);
  const selected = useStageValue(
    stage,
    () => stage.board().selection.length > 0,
  );
  return (
    <View style={styles.cluster}>
      {TOOLS[tool].inks ? (
        <PenBar stage={stage} />
      ) : (
        selected && <SelectionBar stage={stage} />
      )}
      <View style={styles.row}>
        {tool === 'marquee' && (
          <Card>
            <CommandButton name="selectAll" stage={stage} />
            <CommandButton name="deselect" stage={stage} />
          </Card>
        )}
        <Card>
          <CommandButton name="zoomOut" stage={stage} />
          <Zoom stage={stage} />
          <CommandButton name="zoomIn" stage={stage} />
          <CommandButton name="fit" stage={stage} />
        </Card>
        {tool !== 'marquee' && (
          <PenToggle stage={stage} drawing={tool === 'pen'} />
        )}
      </View>
    </View>
  );
}
