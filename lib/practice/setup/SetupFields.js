import {useTranslation} from 'react-i18next';

import Hint from '../../ui/Hint';
import Choice from '../../ui/fields/Choice';
import Section from '../../ui/Section';
import AidFields from './AidFields';
import PlanFields from './PlanFields';
import {PRESETS} from './presets';
import SourceField from './SourceField';

/** What a session is made of. The Practice tab and a routine both ask it. */
export default function SetupFields({
  setup: {type, sourceScope, plan, aids},
  paused,
  onChange,
}) {
  const {t} = useTranslation('practice');
  return (
    <>
      <Section title={t('type')}>
        <Choice
          label={t('type')}
          options={Object.keys(PRESETS).map((value) => ({
            value,
            label: t(`types.${value}`),
          }))}
          value={type}
          onChange={(value) =>
            value !== type && onChange({type: value, ...PRESETS[value]})
          }
        />
        <Hint>{t(`about.${type}`)}</Hint>
      </Section>
      <Section title={t('source.title')}>
        <SourceField
          scope={sourceScope}
          paused={paused}
          onChange={(scope) => onChange({sourceScope: scope})}
        />
      </Section>
      {plan.length > 0 && (
        <Section title={t('plan.title')}>
          <PlanFields
            type={type}
            plan={plan}
            onChange={(next) => onChange({plan: next})}
          />
        </Section>
      )}
      <Section title={t('aids.title')}>
        <AidFields aids={aids} onChange={(next) => onChange({aids: next})} />
      </Section>
    </>
  );
}
