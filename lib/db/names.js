import {padNumbers} from '../basics/digits';
import {LibraryError} from './library-error';

export const MAX_NAME_LENGTH = 80;

export const stripAccents = (text) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').normalize('NFC');

/** Names with the same folded form are the same name. Accents still count. */
export const foldName = (name) =>
  name.toUpperCase().toLowerCase().normalize('NFC');

/** Sorts as people expect: 2.jpg before 10.jpg, Été beside etching. */
export const sortName = (name) => padNumbers(stripAccents(name).toLowerCase());

/** A typed name for a tag, folder or board, as it is stored. */
export function cleanName(typed) {
  const name = typed.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (!name) throw new LibraryError('name-empty');
  if ([...name].length > MAX_NAME_LENGTH)
    throw new LibraryError('name-too-long');
  return name;
}
