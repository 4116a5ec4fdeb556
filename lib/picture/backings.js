/** What shows through transparent pixels: one colour, or a checker's two. */
export const backingColors = (colors, backing) =>
  ({
    paper: [colors.pictureBacking],
    midtone: [colors.greyBacking],
    checker: [colors.pictureBacking, colors.checkerBacking],
  })[backing];
