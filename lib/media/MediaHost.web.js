/** The browser's Workers need nothing on the page. */
export default function MediaHost() {
  return null;
}
