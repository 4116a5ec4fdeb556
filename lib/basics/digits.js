// The database stores keys of this width, so changing it needs a migration.
const NUMBER_WIDTH = 20;

export const twoDigits = (number) => String(number).padStart(2, '0');

/** YYYY-MM-DD, in the device's time zone. */
export const localDateOf = (date) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** A key by which 2.jpg sorts before 10.jpg. Hermes has no numeric collation. */
export const padNumbers = (text) =>
  text.replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
