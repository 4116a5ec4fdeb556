import {mdiImageMultipleOutline, mdiMagnify, mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {ALL} from '../db';
import {changeLibraryView} from '../state/library-view';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import {useScopeName} from '../ui/use-scope-name';

/** Why the grid has no tiles, and the way on. */
export default function EmptyLibrary({view: {scope, text, colour}, onImport}) {
  const {t} = useTranslation('library');
  const dispatch = useDispatch();
  const scopeName = useScopeName(scope);
  const wanted = [text.trim(), colour].filter(Boolean).join(' + ');
  if (wanted) {
    return (
      <EmptyState
        icon={mdiMagnify}
        title={t('empty.search.title', {text: wanted})}
        hint={t(colour ? 'empty.search.colourHint' : 'empty.search.hint', {
          scope: scopeName,
        })}>
        {scope.kind !== 'all' && (
          <Button onPress={() => dispatch(changeLibraryView({scope: ALL}))}>
            {t('empty.search.everywhere')}
          </Button>
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={mdiImageMultipleOutline}
      title={t(`empty.${scope.kind}.title`)}
      hint={t(`empty.${scope.kind}.hint`)}>
      {['all', 'folder'].includes(scope.kind) && (
        <Button primary icon={mdiPlus} onPress={onImport}>
          {t('import')}
        </Button>
      )}
    </EmptyState>
  );
}
