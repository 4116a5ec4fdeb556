import {readDuplicateFacts} from '../db';
import {ImageDecoder} from '../media';

/** Every group, as a list of `seq`. The media engine does the comparing. */
export const findGroups = async () =>
  ImageDecoder.groupDuplicates(await readDuplicateFacts(), {urgent: true});
