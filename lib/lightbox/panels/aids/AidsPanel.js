import {
  mdiCircleHalfFull,
  mdiEyeOutline,
  mdiFlipHorizontal,
  mdiGradientHorizontal,
  mdiGrid,
} from '@mdi/js';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AID_AMOUNTS, hasAids} from '../../../picture';
import Button from '../../../ui/Button';
import Choice from '../../../ui/fields/Choice';
import SliderField from '../../../ui/fields/SliderField';
import Section from '../../../ui/Section';
import {useLightbox} from '../../context';
import AidToggle from './AidToggle';
import Eyedropper from './Eyedropper';

const AIDS = [
  {name: 'grayscale', icon: mdiCircleHalfFull},
  {name: 'posterize', icon: mdiGradientHorizontal},
  {name: 'grid', icon: mdiGrid},
  {name: 'mirror', icon: mdiFlipHorizontal},
];
const PREFERENCES = {
  surround: ['ground', 'blackSurround'],
  backing: ['paper', 'midtone', 'checker'],
};

const styles = {
  aids: {gap: 4},
  toggles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 4},
};

export default function AidsPanel({reference}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'aids'});
  const {look} = useLightbox();
  const {aids, changeAids, setComparing} = look;
  useEffect(() => () => setComparing(false), [setComparing]);

  return (
    <>
      <View style={styles.aids}>
        <View style={styles.toggles}>
          {AIDS.map(({name, icon}) => (
            <AidToggle
              key={name}
              icon={icon}
              label={t(name)}
              on={Boolean(aids[name])}
              onPress={() =>
                changeAids({
                  [name]: aids[name]
                    ? null
                    : (AID_AMOUNTS[name]?.first ?? true),
                })
              }
            />
          ))}
        </View>
        {Object.entries(AID_AMOUNTS)
          .filter(([name]) => aids[name])
          .map(([name, {min, max}]) => (
            <SliderField
              key={name}
              label={t(`${name}Amount`)}
              min={min}
              max={max}
              value={aids[name]}
              valueText={t(`${name}Value`, {count: aids[name]})}
              onChange={(value) => changeAids({[name]: value})}
            />
          ))}
        <Button
          icon={mdiEyeOutline}
          disabled={!hasAids(aids)}
          onPressIn={() => setComparing(true)}
          onPressOut={() => setComparing(false)}
          // A screen reader cannot hold a button, so for it this is a switch.
          accessibilityActions={[{name: 'activate'}]}
          onAccessibilityAction={() => setComparing(!look.comparing)}>
          {t('compare')}
        </Button>
      </View>
      <Eyedropper reference={reference} />
      {Object.entries(PREFERENCES).map(([name, values]) => (
        <Section key={name} title={t(name)}>
          <Choice
            label={t(name)}
            options={values.map((value) => ({value, label: t(value)}))}
            value={look[name]}
            onChange={(value) => look.changePreferences({[name]: value})}
          />
        </Section>
      ))}
    </>
  );
}
