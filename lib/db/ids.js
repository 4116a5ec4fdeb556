const hex = (mask, base) =>
  (base | (Math.floor(Math.random() * 16) & mask)).toString(16);

/** A version 4 UUID. Ids are not secrets, and the phone has no `crypto`. */
export const newId = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (digit) =>
    digit === 'x' ? hex(15, 0) : hex(3, 8),
  );

/** Matches any value of a list, bound as one JSON parameter however long. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
