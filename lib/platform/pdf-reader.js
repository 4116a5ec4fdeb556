import Pdf from 'react-native-pdf';

export const HAS_PDF_READER = true;

const FIT_BOTH = 2;
// Its own ground is light grey.
const CLEAR = {backgroundColor: 'transparent'};
const showNothing = () => null;

/** Shows one page of the PDF at `url`, and leaves every gesture to its parent. */
export function PdfReader({url, page, password, style, onError}) {
  return (
    <Pdf
      source={{uri: url}}
      page={page}
      password={password}
      fitPolicy={FIT_BOTH}
      spacing={0}
      enablePaging
      scrollEnabled={false}
      enableDoubleTapZoom={false}
      enableTextSelection={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      renderActivityIndicator={showNothing}
      style={[style, CLEAR]}
      onError={() => onError()}
    />
  );
}
