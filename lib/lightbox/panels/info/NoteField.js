import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {createLatestRunner} from '../../../basics/latest-runner';
import {updateReferences} from '../../../db';
import {saving} from '../../../ui/failures';
import TextField from '../../../ui/fields/TextField';

/** Saves at each keystroke, so paging or closing can never lose or misplace text. */
export default function NoteField({reference: {id, note}}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'info'});
  // By reference, because the stored note lags behind the typing.
  const [typed, setTyped] = useState({});
  const [writers] = useState(() => new Map());
  // Keys pressed during a write share the next one.
  const save = (text) => {
    if (!writers.has(id)) writers.set(id, createLatestRunner());
    writers.get(id)(() => saving(updateReferences([id], {note: text})));
  };
  return (
    <TextField
      // A field of its own, so that the system's Undo brings back no other note.
      key={id}
      multiline
      label={t('note')}
      placeholder={t('notePlaceholder')}
      value={typed[id] ?? note}
      onChangeText={(text) => {
        setTyped((others) => ({...others, [id]: text}));
        save(text);
      }}
    />
  );
}
