import {useTranslation} from 'react-i18next';

import {allowLinkAccess} from '../../intake';
import Button from '../Button';
import {saving} from '../failures';

export default function AllowAccessButton(props) {
  const {t} = useTranslation('ui', {keyPrefix: 'links'});
  return (
    <Button {...props} onPress={() => saving(allowLinkAccess())}>
      {t('allow')}
    </Button>
  );
}
