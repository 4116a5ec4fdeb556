const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const SOURCE_FOLDERS = ['lib', 'pages', 'public', 'scripts'];
const GENERATED = ['public/media', 'public/vendor'];

function filesUnder(root, folder) {
  return fs
    .readdirSync(path.join(root, folder), {withFileTypes: true})
    .flatMap((entry) => {
      const name = `${folder}/${entry.name}`;
      if (GENERATED.includes(name) || entry.name.startsWith('.')) {
        return [];
      }
      return entry.isDirectory() ? filesUnder(root, name) : [name];
    });
}

/** A hash of the name and content of every file that the build reads. */
function sourceHash(root) {
  const files = fs.readdirSync(root).flatMap((name) => {
    if (SOURCE_FOLDERS.includes(name)) {
      return filesUnder(root, name);
    }
    return /\.js(on)?$/.test(name) ? [name] : [];
  });
  const hash = createHash('sha256');
  for (const name of files.sort()) {
    const content = fs.readFileSync(path.join(root, name));
    hash.update(`${name}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

module.exports = {sourceHash};
