import {Image} from 'react-native';

/** The picture at `url`, stretched to the size in `style`. */
export function PlainImage({url, style}) {
  return (
    <Image
      source={{uri: url}}
      resizeMode="stretch"
      fadeDuration={0}
      style={style}
    />
  );
}
