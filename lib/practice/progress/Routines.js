import {mdiPencilOutline, mdiPlus} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {listRoutines} from '../../db';
import {REMINDS_ONLY_WHILE_OPEN} from '../../platform/reminders';
import {useQuery} from '../../state/use-query';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import {RADIUS} from '../../ui/theme';
import {useReminderPermission} from '../../ui/use-reminder-permission';
import StartButton from '../setup/StartButton';
import RoutineEditor from './RoutineEditor';

const BLANK = {
  name: '',
  days: [1, 2, 3, 4, 5],
  time: '18:00',
  reminderOn: true,
};
const styles = {
  routine: {padding: 12, gap: 2, borderRadius: RADIUS},
  add: {alignSelf: 'flex-start', paddingHorizontal: 8},
};

function Routine({routine: {presetPlan: plan, ...routine}, onEdit}) {
  const {t} = useTranslation('practice');
  const {colors} = useTheme();
  const allowed = useReminderPermission();
  const {name, type, sourceScope, aids, days, time, reminderOn} = routine;
  const when =
    days.length > 0 &&
    `${days.map((day) => t(`weekdays.${day}`)).join(' ')} ${time}`;
  const blocked = reminderOn && allowed === false;
  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.routine, {backgroundColor: colors.panel}]}>
      <Text variant="titleMedium">{name}</Text>
      <Text variant="bodyMedium">
        {[t(`types.${type}`), when].filter(Boolean).join(' · ')}
      </Text>
      {reminderOn && (
        <Text
          variant="bodySmall"
          style={{color: blocked ? colors.danger : colors.secondaryText}}>
          {t(
            blocked
              ? 'routines.blocked'
              : `routines.${REMINDS_ONLY_WHILE_OPEN ? 'whileOpen' : 'on'}`,
          )}
        </Text>
      )}
      <StartButton setup={{type, sourceScope, plan, aids}}>
        <IconButton
          icon={mdiPencilOutline}
          label={t('routines.editNamed', {name})}
          onPress={() => onEdit({...routine, plan})}
        />
      </StartButton>
    </View>
  );
}

export default function Routines() {
  const {t} = useTranslation('practice');
  const lastSetup = useSelector(({practice}) => practice);
  const {data: routines = []} = useQuery(listRoutines, [], {
    topics: ['routines'],
  });
  const [editing, setEditing] = useState(null);
  return (
    <>
      {routines.map((routine) => (
        <Routine key={routine.id} routine={routine} onEdit={setEditing} />
      ))}
      <Button
        icon={mdiPlus}
        style={styles.add}
        onPress={() => setEditing({...BLANK, ...lastSetup})}>
        {t('routines.new')}
      </Button>
      {editing && (
        <RoutineEditor routine={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
