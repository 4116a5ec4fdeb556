import {lazySkia} from '../picture';
import Spinner from './Spinner';

const styles = {spinner: {flex: 1}};

/** `lazySkia`, with a spinner in the component's place. */
export const withSkia = (load) =>
  lazySkia(load, <Spinner style={styles.spinner} />);
