import {mdiPlus} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, useTheme} from 'react-native-paper';

import {newId, saveSmartFolder} from '../../db';
import Button from '../../ui/Button';
import {explainFailure} from '../../ui/failures';
import Choice from '../../ui/fields/Choice';
import TextField from '../../ui/fields/TextField';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';
import Sheet from '../../ui/overlays/Sheet';
import {newRule} from './rule-fields';
import RuleRow from './RuleRow';

const MATCHES = ['all', 'any'];
const styles = {add: {alignSelf: 'flex-start', paddingHorizontal: 8}};

const keyed = (rule) => ({...rule, key: newId()});
const draftOf = ({name = '', match = 'all', rules = [newRule('tag')]}) => ({
  name,
  match,
  rules: rules.map(keyed),
});

/** Edits `saved`, or makes a smart folder when that has no id. */
export default function SmartFolderEditor({saved, onSaved, onClose}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const [initial] = useState(() => draftOf(saved));
  const [draft, setDraft] = useState(initial);
  const [failure, setFailure] = useState(null);
  const [leaving, setLeaving] = useState(false);
  const {name, match, rules} = draft;
  const change = (changes) => {
    setDraft({...draft, ...changes});
    setFailure(null);
  };

  const save = () =>
    saveSmartFolder({
      id: saved.id,
      name,
      match,
      rules: rules.map(({key, ...rule}) => rule),
    }).then((id) => {
      onClose();
      onSaved(id);
    }, setFailure);
  const leave = () => (draft === initial ? onClose() : setLeaving(true));
  const aboutName = failure?.code?.startsWith('name');
  const actions = (
    <>
      <Button onPress={leave}>{t('ui:cancel')}</Button>
      <Button primary onPress={save}>
        {t('smart.save')}
      </Button>
    </>
  );
  return (
    <>
      <Sheet
        title={t(saved.id ? 'smart.edit' : 'smart.new')}
        actions={actions}
        onClose={leave}>
        <TextField
          label={t('ui:name')}
          defaultValue={name}
          error={aboutName && explainFailure(failure)}
          onChangeText={(typed) => change({name: typed})}
        />
        <Choice
          label={t('smart.match')}
          options={MATCHES.map((value) => ({
            value,
            label: t(`smart.${value}`),
          }))}
          value={match}
          onChange={(value) => change({match: value})}
        />
        {rules.map((rule, index) => (
          <RuleRow
            key={rule.key}
            rule={rule}
            number={index + 1}
            onChange={(changes) =>
              change({
                rules: rules.map((other) =>
                  other === rule ? {...rule, ...changes} : other,
                ),
              })
            }
            onRemove={() =>
              change({rules: rules.filter((other) => other !== rule)})
            }
          />
        ))}
        {failure && !aboutName && (
          <Text role="alert" variant="bodySmall" style={{color: colors.danger}}>
            {explainFailure(failure)}
          </Text>
        )}
        <Button
          icon={mdiPlus}
          style={styles.add}
          onPress={() => change({rules: [...rules, keyed(newRule('tag'))]})}>
          {t('smart.addRule')}
        </Button>
      </Sheet>
      {leaving && (
        <ConfirmDialog
          title={t('smart.discardTitle')}
          message={t('smart.discardMessage')}
          action={t('smart.discard')}
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
