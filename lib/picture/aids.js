/** `posterize` is a number of levels and `grid` a number of rows, or null. */
export const NO_AIDS = {
  grayscale: false,
  posterize: null,
  grid: null,
  mirror: false,
};

/** The range of the aids that are numbers, and where each starts. */
export const AID_AMOUNTS = {
  posterize: {min: 2, max: 8, first: 4},
  grid: {min: 2, max: 12, first: 3},
};

export const hasAids = (aids) => Object.values(aids ?? NO_AIDS).some(Boolean);
