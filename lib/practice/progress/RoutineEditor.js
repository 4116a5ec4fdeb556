import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {deleteRoutine, saveRoutine} from '../../db';
import Button from '../../ui/Button';
import Chip from '../../ui/Chip';
import {explainFailure, saving} from '../../ui/failures';
import SwitchRow from '../../ui/fields/SwitchRow';
import TextField from '../../ui/fields/TextField';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';
import Sheet from '../../ui/overlays/Sheet';
import Section from '../../ui/Section';
import {requestReminders} from '../../ui/use-reminder-permission';
import {isValidPlan} from '../setup/presets';
import SetupFields from '../setup/SetupFields';
import {parseTime} from './calendar';
import {WEEKDAYS} from './weekdays';

const styles = {
  days: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  // A week fits one row on a phone.
  day: {flexGrow: 1, paddingHorizontal: 4},
  delete: {marginRight: 'auto'},
};

/** `routine` has its plan as `plan`, and an `id` once it has been saved. */
export default function RoutineEditor({routine, onClose}) {
  const {t} = useTranslation('practice');
  const [draft, setDraft] = useState(routine);
  const [nameError, setNameError] = useState(null);
  const [question, setQuestion] = useState(null);
  const {id, name, days, time, reminderOn} = draft;
  const change = (changes) => setDraft({...draft, ...changes});
  const toggleDay = (day) =>
    change({
      days: WEEKDAYS.filter(
        (other) => (other === day) !== days.includes(other),
      ),
    });

  const save = async () => {
    const {plan, ...rest} = draft;
    // Not awaited: the routine is saved whatever the answer.
    if (reminderOn) requestReminders();
    await saveRoutine({...rest, presetPlan: plan, time: parseTime(time)}).then(
      onClose,
      (failure) => setNameError(explainFailure(failure)),
    );
  };
  const leave = () => (draft === routine ? onClose() : setQuestion('discard'));
  const actions = (
    <>
      {id && (
        <Button
          danger
          style={styles.delete}
          onPress={() => setQuestion('delete')}>
          {t('routines.delete.action')}
        </Button>
      )}
      <Button onPress={leave}>{t('ui:cancel')}</Button>
      <Button
        primary
        disabled={!parseTime(time) || !isValidPlan(draft.plan)}
        onPress={save}>
        {t('routines.save')}
      </Button>
    </>
  );
  return (
    <>
      <Sheet
        title={t(id ? 'routines.edit' : 'routines.new')}
        actions={actions}
        onClose={leave}>
        <TextField
          label={t('ui:name')}
          defaultValue={name}
          error={nameError}
          onChangeText={(typed) => change({name: typed})}
        />
        <Section title={t('routines.when')}>
          <View style={styles.days}>
            {WEEKDAYS.map((day) => (
              <Chip
                key={day}
                style={styles.day}
                role="checkbox"
                aria-checked={days.includes(day)}
                selected={days.includes(day)}
                onPress={() => toggleDay(day)}>
                {t(`weekdays.${day}`)}
              </Chip>
            ))}
          </View>
          <TextField
            label={t('routines.time')}
            inputMode="numeric"
            defaultValue={time}
            error={!parseTime(time) && t('routines.timeInvalid')}
            onChangeText={(typed) => change({time: typed})}
          />
          <SwitchRow
            label={t('routines.remind')}
            value={reminderOn}
            onChange={(on) => change({reminderOn: on})}
          />
        </Section>
        <SetupFields setup={draft} onChange={change} />
      </Sheet>
      {question && (
        <ConfirmDialog
          {...t(`routines.${question}`, {returnObjects: true})}
          onConfirm={async () =>
            (question === 'discard' || (await saving(deleteRoutine(id)))) &&
            onClose()
          }
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
