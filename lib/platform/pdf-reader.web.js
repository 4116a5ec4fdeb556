// A browser's own PDF viewer is light and runs scripts, so the media engine's
// pages are all that is shown.
export const HAS_PDF_READER = false;

export function PdfReader() {
  return null;
}
