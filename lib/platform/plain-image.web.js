// react-native-web's Image renders three times, and decodes a picture that is
// not even in view. A grid has many.

/** The picture at `url`, stretched to the size in `style`. */
export function PlainImage({url, style}) {
  // Presses and drags belong to the tile.
  return <img alt="" src={url} style={{...style, pointerEvents: 'none'}} />;
}
