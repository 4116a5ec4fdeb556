/** The height that rows of tiles aim for, in dp. */
export const ROW_HEIGHTS = {
  small: {narrow: 80, wide: 105},
  medium: {narrow: 125, wide: 160},
  large: {narrow: 220, wide: 260},
};
