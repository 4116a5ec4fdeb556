import {mdiClose} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Select from '../../ui/fields/Select';
import IconButton from '../../ui/IconButton';
import {FIELDS, newRule} from './rule-fields';

const styles = {
  rule: {flexDirection: 'row', gap: 4},
  parts: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6},
};

export default function RuleRow({rule, number, onChange, onRemove}) {
  const {t} = useTranslation('library', {keyPrefix: 'smart'});
  const {ops, Value} = FIELDS[rule.field];
  const optionsOf = (values, group) =>
    values.map((value) => ({value, label: t(`${group}.${value}`)}));
  return (
    <View role="group" aria-label={t('rule', {number})} style={styles.rule}>
      <View style={styles.parts}>
        <Select
          label={t('field')}
          options={optionsOf(Object.keys(FIELDS), 'fields')}
          value={rule.field}
          onChange={(field) => field !== rule.field && onChange(newRule(field))}
        />
        {ops.length > 1 && (
          <Select
            label={t('op')}
            options={optionsOf(ops, 'ops')}
            value={rule.op}
            onChange={(op) => onChange({op})}
          />
        )}
        <Value value={rule.value} onChange={(value) => onChange({value})} />
      </View>
      <IconButton
        icon={mdiClose}
        label={t('removeRule', {number})}
        onPress={onRemove}
      />
    </View>
  );
}
