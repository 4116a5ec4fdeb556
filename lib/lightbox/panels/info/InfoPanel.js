import {useTranslation} from 'react-i18next';

import TagField from '../../../ui/filing/TagField';
import Section from '../../../ui/Section';
import Facts from './Facts';
import Filing from './Filing';
import NoteField from './NoteField';
import Palette from './Palette';
import Relatives from './Relatives';

export default function InfoPanel({reference}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'info'});
  return (
    <>
      <Section title={t('tags')}>
        <TagField key={reference.id} ids={[reference.id]} />
      </Section>
      <Section title={t('note')}>
        <NoteField reference={reference} />
      </Section>
      <Section title={t('folder')}>
        <Filing reference={reference} />
      </Section>
      {reference.palette.length > 0 && (
        <Section title={t('palette')}>
          <Palette colours={reference.palette} />
        </Section>
      )}
      <Relatives reference={reference} />
      <Section title={t('details')}>
        <Facts reference={reference} />
      </Section>
    </>
  );
}
