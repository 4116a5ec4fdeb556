import {ImageDecoder} from '../../media';
import {endLoan} from '../../platform/files';
import {screen} from '../screening';
import {mayHaveSideFiles, takeSideFiles} from '../side-files';

/** Inspects a source where it lies, and resolves to the fields of its row. */
export async function takeLinked(source, {find, claimed, signal}) {
  const {link: uri, name, modified} = source;
  await screen(source);
  await endLoan(uri);
  let sideFiles;
  let used = [];
  try {
    if (mayHaveSideFiles(source)) {
      ({sideFiles, used} = await takeSideFiles({source}, uri, {find, signal}));
    }
    const facts = await ImageDecoder.inspect(uri, {name, sideFiles}, {signal});
    used.forEach((side) => claimed?.add(side));
    return {
      ...facts,
      sideFiles,
      uri,
      modified,
      storage: 'linked',
      fileName: name,
    };
  } finally {
    await Promise.all([source, ...used].map(({link}) => endLoan(link)));
  }
}
