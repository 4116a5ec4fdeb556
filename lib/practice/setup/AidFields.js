import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import SliderField from '../../ui/SliderField';
import SwitchRow from '../../ui/SwitchRow';

const AIDS = [
  {name: 'grayscale'},
  {name: 'posterize', first: 4, max: 8},
  {name: 'grid', first: 3, max: 12},
  {name: 'mirror'},
];

export default function AidFields({aids, onChange}) {
  const {t} = useTranslation('practice', {keyPrefix: 'aids'});
  return AIDS.map(({name, first, max}) => {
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
            min={2}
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
