/** `posterize` is a number of levels and `grid` a number of rows, or null. */
export const NO_AIDS = {
  grayscale: false,
  posterize: null,
  grid: null,
  mirror: false,
};

export const hasAids = (aids) => Object.values(aids ?? NO_AIDS).some(Boolean);
