import {mdiClose, mdiPlus, mdiTagOutline} from '@mdi/js';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  addTag,
  foldName,
  listSharedTags,
  listTags,
  removeTag,
  stripAccents,
} from '../../db';
import {useQuery} from '../../state/use-query';
import Chip from '../Chip';
import {explainFailure, saving} from '../failures';
import TextField from '../fields/TextField';

const MAX_SUGGESTIONS = 6;
const styles = {
  field: {gap: 8},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
};

const loose = (name) => foldName(stripAccents(name));

/**
 * Shows and edits the tags that the references in `ids` share. A name that is
 * typed but not added yet is added when the field goes, unless `onDraft` takes
 * charge of it. Give the field a new `key` with other `ids`.
 */
export default function TagField({ids, onDraft}) {
  const {t} = useTranslation('ui');
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);
  const {data: own = []} = useQuery(listSharedTags, [ids]);
  const {data: known = []} = useQuery(listTags, []);

  const name = typed.trim();
  useEffect(() => {
    onDraft?.(name);
  }, [name, onDraft]);
  const addDraft = useRef(null);
  useEffect(() => {
    addDraft.current = () => name && !onDraft && saving(addTag(ids, name));
  });
  useEffect(() => () => addDraft.current(), []);
  const suggestions = known
    .filter(
      (tag) =>
        !own.some(({id}) => id === tag.id) &&
        loose(tag.name).includes(loose(name)),
    )
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_SUGGESTIONS);
  const isNew =
    name !== '' && !known.some((tag) => foldName(tag.name) === foldName(name));

  const add = (tagName) => {
    if (!tagName) return;
    setTyped('');
    setError(null);
    addTag(ids, tagName).catch((failure) => {
      setTyped(tagName);
      setError(explainFailure(failure));
    });
  };

  return (
    <View style={styles.field}>
      {own.length > 0 && (
        <View style={styles.chips}>
          {own.map((tag) => (
            <Chip
              key={tag.id}
              trailingIcon={mdiClose}
              aria-label={t('tags.remove', {name: tag.name})}
              onPress={() => saving(removeTag(ids, tag.id))}>
              {tag.name}
            </Chip>
          ))}
        </View>
      )}
      <TextField
        label={t('tags.add')}
        icon={mdiTagOutline}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={() => add(name)}
      />
      {(isNew || suggestions.length > 0) && (
        <View style={styles.chips}>
          {suggestions.map((tag) => (
            <Chip
              key={tag.id}
              icon={mdiPlus}
              aria-label={t('tags.use', {name: tag.name})}
              onPress={() => add(tag.name)}>
              {tag.name}
            </Chip>
          ))}
          {isNew && (
            <Chip icon={mdiPlus} onPress={() => add(name)}>
              {t('tags.create', {name})}
            </Chip>
          )}
        </View>
      )}
    </View>
  );
}
