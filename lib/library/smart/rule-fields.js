import {mdiPaletteOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {listTags} from '../../db';
import {useQuery} from '../../state/use-query';
import Chip from '../../ui/Chip';
import ColourPicker from '../../ui/colour/ColourPicker';
import Select from '../../ui/fields/Select';
import TextField from '../../ui/fields/TextField';

const KINDS = ['image', 'video', 'model3d', 'pdf'];
const styles = {field: {flexGrow: 1, flexBasis: 90}};

const useStrings = () => useTranslation('library', {keyPrefix: 'smart'}).t;

function TagValue(props) {
  const t = useStrings();
  const {data: tags = []} = useQuery(listTags, []);
  return (
    <Select
      label={t('chooseTag')}
      options={tags.map(({id, name}) => ({value: id, label: name}))}
      {...props}
    />
  );
}

function TypeValue(props) {
  const t = useStrings();
  return (
    <Select
      label={t('chooseType')}
      options={KINDS.map((value) => ({value, label: t(`kinds.${value}`)}))}
      {...props}
    />
  );
}

function FavouriteValue(props) {
  const t = useStrings();
  return (
    <Select
      label={t('fields.favourite')}
      options={[
        {value: true, label: t('yes')},
        {value: false, label: t('no')},
      ]}
      {...props}
    />
  );
}

function DaysValue({value, onChange}) {
  const t = useStrings();
  return (
    <TextField
      label={t('days')}
      inputMode="numeric"
      style={styles.field}
      defaultValue={String(value)}
      onChangeText={(typed) => onChange(Number(typed))}
    />
  );
}

function ColourValue({value, onChange}) {
  const t = useStrings();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Chip
        icon={value ? undefined : mdiPaletteOutline}
        swatch={value}
        onPress={() => setPicking(true)}>
        {value ?? t('chooseColour')}
      </Chip>
      {picking && (
        <ColourPicker
          title={t('chooseColour')}
          initial={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function TextValue({value, onChange}) {
  const t = useStrings();
  return (
    <TextField
      label={t('words')}
      autoCapitalize="none"
      style={styles.field}
      defaultValue={value}
      onChangeText={onChange}
    />
  );
}

/** For each field of a rule: its operators, its first value, and its control. */
export const FIELDS = {
  tag: {ops: ['is', 'isNot'], first: null, Value: TagValue},
  type: {ops: ['is', 'isNot'], first: 'image', Value: TypeValue},
  favourite: {ops: ['is'], first: true, Value: FavouriteValue},
  added: {ops: ['within'], first: 7, Value: DaysValue},
  colour: {ops: ['near'], first: null, Value: ColourValue},
  text: {ops: ['contains'], first: '', Value: TextValue},
};

export const newRule = (field) => ({
  field,
  op: FIELDS[field].ops[0],
  value: FIELDS[field].first,
});
