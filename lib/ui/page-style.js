/** A column of text and fields, which stays readable on a wide screen. */
export const PAGE = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  padding: 16,
  gap: 24,
};
