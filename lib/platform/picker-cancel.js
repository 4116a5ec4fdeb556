// Phone only.
import {errorCodes} from '@react-native-documents/picker';

/** For the `catch` of a document picker: gives `value` when the user cancelled. */
export const whenCancelled = (value) => (error) => {
  if (error.code === errorCodes.OPERATION_CANCELED) return value;
  throw error;
};
