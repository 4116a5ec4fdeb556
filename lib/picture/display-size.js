const UNSIZED = {width: 1024, height: 1024};

/** A reference's size in its own pixels, as it is shown. */
export const displaySize = ({width, height}) =>
  width && height ? {width, height} : UNSIZED;
