import {useTranslation} from 'react-i18next';

import {getScopeName} from '../db';
import {useQuery} from '../state/use-query';

export function useScopeName(scope) {
  const {t} = useTranslation('ui');
  const {data} = useQuery(getScopeName, [scope]);
  return typeof scope.id === 'string' ? (data ?? '') : t(`scope.${scope.kind}`);
}
