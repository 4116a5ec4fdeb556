import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createLatestRunner} from '../../basics/latest-runner';
import {listRoutines} from '../../db';
import {scheduleReminders} from '../../platform/reminders';
import {useQuery} from '../../state/use-query';
import {showToast} from '../../ui/overlays/toasts';
import {useReminderPermission} from '../../ui/use-reminder-permission';
import {nextTime} from './calendar';

/** Keeps the system's reminders the same as the routines. Mount it once. */
export default function ReminderHost() {
  const {t} = useTranslation('practice', {keyPrefix: 'routines'});
  const allowed = useReminderPermission();
  const {data: routines} = useQuery(listRoutines, [], {topics: ['routines']});
  const run = useMemo(createLatestRunner, []);
  useEffect(() => {
    if (!routines || allowed === undefined) return;
    run(() => {
      const reminders = routines
        .filter(({reminderOn}) => reminderOn && allowed)
        .flatMap(({id, name, days, time}) =>
          days.map((day) => ({
            id: `${id}-${day}`,
            title: t('reminder'),
            body: name,
            at: nextTime(day, time, new Date()),
          })),
        );
      return scheduleReminders(reminders, t('title')).catch(() =>
        showToast(t('notScheduled')),
      );
    });
  }, [routines, allowed, run, t]);
  return null;
}
