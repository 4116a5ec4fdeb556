// Phone only. Both give a temporary source, which an import moves or removes.
import * as fs from '@dr.pogodin/react-native-fs';

const FOLDER = `${fs.CachesDirectoryPath}/downloads`;
const TIMEOUT_MS = 30_000;

// One file at a time, so what a failure or a kill left behind can go.
async function freshPath() {
  if (await fs.exists(FOLDER)) await fs.unlink(FOLDER);
  await fs.mkdir(FOLDER);
  return `${FOLDER}/${Date.now()}`;
}

const sourceAt = async (uri) => ({
  uri,
  size: (await fs.stat(uri)).size,
  temporary: true,
});

export async function saveInline(base64) {
  const path = await freshPath();
  await fs.writeFile(path, base64, 'base64');
  return sourceAt(path);
}

export async function download(fromUrl, {pageUrl, maxBytes}) {
  const toFile = await freshPath();
  const {statusCode} = await new Promise((resolve, reject) => {
    // A download that is stopped may never settle on iOS.
    const limit = ({jobId, contentLength, bytesWritten = 0}) => {
      if (Math.max(contentLength, bytesWritten) <= maxBytes) return;
      fs.stopDownload(jobId);
      reject(new Error('The download is too large'));
    };
    fs.downloadFile({
      fromUrl,
      toFile,
      // Many sites serve pictures only to their own pages. They learn the site, not the page.
      headers: {Referer: `${pageUrl.split('/', 3).join('/')}/`},
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: 500,
      begin: limit,
      progress: limit,
    }).promise.then(resolve, reject);
  });
  if (statusCode !== 200) throw new Error(`The server answered ${statusCode}`);
  return sourceAt(toFile);
}
