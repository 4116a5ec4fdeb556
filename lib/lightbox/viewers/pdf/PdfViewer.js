import {useState} from 'react';

import {PictureView, useStills} from '../../../picture';
import {StageOverlay} from '../../slots';
import Unreadable from '../Unreadable';
import Pages from './Pages';
import PasswordPrompt from './PasswordPrompt';

export default function PdfViewer(props) {
  const {reference} = props;
  const {stills, error, opening, triedPassword, open} = useStills(reference);
  const [password, setPassword] = useState();
  const unlock = (typed) => {
    setPassword(typed);
    open(typed);
  };

  if (stills) return <Pages {...props} stills={stills} password={password} />;
  if (error ? error.code === 'password' : reference.needsPassword) {
    return (
      <StageOverlay>
        {() => (
          <PasswordPrompt wrong={triedPassword && !opening} onSubmit={unlock} />
        )}
      </StageOverlay>
    );
  }
  if (error) return <Unreadable onRetry={() => open(password)} />;
  return <PictureView {...props} />;
}
