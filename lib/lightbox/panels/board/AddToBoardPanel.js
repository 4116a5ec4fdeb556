import BoardPicker from '../../../ui/filing/BoardPicker';

/** Stays open, so that a run of pictures goes on a board with a tap each. */
export default function AddToBoardPanel({reference}) {
  return <BoardPicker ids={[reference.id]} />;
}
