import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AID_AMOUNTS, NO_AIDS} from '../../picture';
import SliderField from '../../ui/fields/SliderField';
import SwitchRow from '../../ui/fields/SwitchRow';

export default function AidFields({aids, onChange}) {
  const {t} = useTranslation('practice', {keyPrefix: 'aids'});
  return Object.keys(NO_AIDS).map((name) => {
    const {min, max, first} = AID_AMOUNTS[name] ?? {};
    const set = (value) => onChange({...aids, [name]: value});
    const amount = (on) => (on ? first : null);
    return (
      <View key={name}>
        <SwitchRow
          label={t(name)}
          value={Boolean(aids[name])}
          onChange={(on) => set(first ? amount(on) : on)}
        />
        {first && aids[name] && (
          <SliderField
            label={t(`${name}Amount`)}
            min={min}
            max={max}
            value={aids[name]}
            valueText={t(`${name}Value`, {amount: aids[name]})}
            onChange={set}
          />
        )}
      </View>
    );
  });
}
