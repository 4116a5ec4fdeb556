import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {listFolders, listSmartFolders, listTags} from '../../db';
import {useQuery} from '../../state/use-query';
import Select from '../../ui/fields/Select';

const styles = {field: {flexDirection: 'row'}};

async function listSources() {
  const lists = {
    folder: await listFolders(),
    tag: await listTags(),
    smart: await listSmartFolders(),
  };
  return Object.entries(lists).flatMap(([kind, rows]) =>
    rows.map(({id, name, depth}) => ({kind, id, name, depth})),
  );
}

const keyOf = ({kind, id}) => id ?? kind;

export default function SourceField({scope, paused, onChange}) {
  const {t} = useTranslation('practice');
  const {data = []} = useQuery(listSources, [], {paused});
  const sources = [{kind: 'all'}, {kind: 'favourites'}, ...data];
  const options = sources.map((source) => ({
    value: keyOf(source),
    depth: source.depth,
    label: source.id
      ? t(`source.${source.kind}`, {name: source.name})
      : t(`ui:scope.${source.kind}`),
  }));
  return (
    <View style={styles.field}>
      <Select
        label={t('source.title')}
        options={options}
        value={keyOf(scope)}
        onChange={(key) => {
          const {kind, id} = sources.find((source) => keyOf(source) === key);
          onChange({kind, id});
        }}
      />
    </View>
  );
}
