import {PictureView, useStills} from '../../../picture';
import Unreadable from '../Unreadable';
import Clip from './Clip';

export default function VideoViewer(props) {
  const {reference} = props;
  const {stills, error, open} = useStills(reference);
  if (error) return <Unreadable onRetry={() => open()} />;
  return stills ? (
    <Clip {...props} stills={stills} />
  ) : (
    <PictureView {...props} />
  );
}
