import {usePicture} from '../../picture';
import {useAwaitsAccess} from '../../ui/links/use-link-status';

function Preview({reference}) {
  usePicture(reference, 'preview');
  return null;
}

/** Has an image's preview made before its page is on the stage. Draws nothing. */
export default function Upcoming({reference}) {
  const absent = useAwaitsAccess(reference) || reference.missing;
  return reference.kind === 'image' && !absent ? (
    <Preview reference={reference} />
  ) : null;
}
