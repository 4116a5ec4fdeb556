import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import NumberField from '../NumberField';
import {isWithinLimit, LIMITS} from './presets';

const styles = {step: {flexDirection: 'row', flexWrap: 'wrap', gap: 8}};

export default function PlanFields({type, plan, onChange}) {
  const {t} = useTranslation('practice', {keyPrefix: 'plan'});
  const labelOf = (key, number) => {
    const label = t(
      type === 'memory' && key === 'durationSec' ? 'drawSec' : key,
    );
    return plan.length > 1 ? t('ofRound', {number, label}) : label;
  };
  return plan.map((step, index) => (
    // eslint-disable-next-line react/no-array-index-key -- a type's rounds never move
    <View key={`${type}${index}`} style={styles.step}>
      {Object.entries(step).map(([key, value]) => (
        <NumberField
          key={key}
          label={labelOf(key, index + 1)}
          value={value}
          error={!isWithinLimit(key, value) && t('outside', {max: LIMITS[key]})}
          onChange={(typed) =>
            onChange(
              plan.map((other, at) =>
                at === index ? {...step, [key]: typed} : other,
              ),
            )
          }
        />
      ))}
    </View>
  ));
}
