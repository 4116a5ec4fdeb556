import Button from './Button';
import {SHADOW} from './theme';

const styles = {
  fab: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    minHeight: 52,
    paddingHorizontal: 20,
    ...SHADOW,
  },
};

/** The room that a list leaves at its end so that the button covers nothing. */
export const FAB_CLEARANCE = 84;

/** A screen's main action, floating at the bottom right. */
export default function Fab(props) {
  return <Button primary style={styles.fab} {...props} />;
}
