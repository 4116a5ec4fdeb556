import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../Button';
import {explainFailure} from '../failures';
import TextField from '../fields/TextField';
import Sheet from './Sheet';

/**
 * Asks for one line of text. It closes when `onSubmit(text)` resolves; when that
 * rejects, the reason shows beside the field and the text stays.
 */
export default function PromptDialog({
  title,
  action,
  initial = '',
  explain = explainFailure,
  onSubmit,
  onClose,
  ...field
}) {
  const {t} = useTranslation('ui');
  const text = useRef(initial);
  const [error, setError] = useState(null);
  // A second press would make a second board.
  const submitting = useRef(false);
  const submit = async () => {
    if (submitting.current) return;
    submitting.current = true;
    try {
      await onSubmit(text.current);
      onClose();
    } catch (failure) {
      setError(explain(failure));
    }
    submitting.current = false;
  };
  const actions = (
    <>
      <Button onPress={onClose}>{t('cancel')}</Button>
      <Button primary onPress={submit}>
        {action}
      </Button>
    </>
  );
  return (
    <Sheet dialog title={title} actions={actions} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('name')}
        defaultValue={initial}
        error={error}
        onChangeText={(typed) => {
          text.current = typed;
        }}
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={submit}
        {...field}
      />
    </Sheet>
  );
}
