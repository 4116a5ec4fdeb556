import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {listGoals, setGoal} from '../../db';
import {useQuery} from '../../state/use-query';
import {saving} from '../../ui/failures';
import NumberField from '../NumberField';

const METRICS = ['minutes', 'sessions'];
const styles = {
  goals: {flexDirection: 'row', gap: 12},
  goal: {flex: 1, gap: 4},
  field: {flexDirection: 'row'},
};

function Goal({metric, done, target}) {
  const {t} = useTranslation('practice', {keyPrefix: 'goals'});
  const [invalid, setInvalid] = useState(false);
  const change = (typed) => {
    setInvalid(typed < 0);
    if (typed >= 0) saving(setGoal(metric, typed));
  };
  const progress = t(target ? `${metric}Of` : `${metric}Done`, {
    done,
    target,
    count: target ?? done,
  });
  return (
    <View style={styles.goal}>
      <Text variant="titleMedium">
        {target && done >= target ? t('met', {progress}) : progress}
      </Text>
      <View style={styles.field}>
        <NumberField
          label={t(metric)}
          placeholder={t('none')}
          value={target}
          error={invalid && t('invalid')}
          onChange={change}
        />
      </View>
    </View>
  );
}

export default function Goals({week}) {
  const {data: goals} = useQuery(listGoals, [], {topics: ['practice']});
  return (
    <View style={styles.goals}>
      {goals &&
        METRICS.map((metric) => (
          <Goal
            key={metric}
            metric={metric}
            done={week[metric]}
            target={goals.find((goal) => goal.metric === metric)?.target}
          />
        ))}
    </View>
  );
}
