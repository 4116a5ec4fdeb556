import {brandsOf, readHeifHeader} from './boxes';
import {builtInFormat} from './built-in';

export const avif = builtInFormat({
  format: 'avif',
  extensions: ['avif'],
  matches: (head) => brandsOf(head).some((brand) => /^avi[fs]$/.test(brand)),
  readHeader: (bytes) => ({
    ...readHeifHeader(bytes),
    animated: brandsOf(bytes).includes('avis'),
    // Decoders apply the file's own crop and rotation.
    sizeFromDecoder: true,
  }),
});
