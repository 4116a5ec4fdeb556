import {MTLLoader} from 'three/examples/jsm/loaders/MTLLoader.js';
import {OBJLoader} from 'three/examples/jsm/loaders/OBJLoader.js';

const MAP_LINE = /^[ \t]*(map_\w+|bump|disp|decal|norm|refl)[ \t]+(.+)$/gim;
// Options that MTLLoader would take for part of the file's name.
const OTHER_OPTIONS =
  /[ \t]-(t([ \t]+-?[\d.]+){1,3}|(blend[uv]|boost|cc|clamp|imfchan|texres|type)[ \t]+\S+)(?=[ \t])/g;

const decode = (bytes) => new TextDecoder().decode(bytes);

// One line can name several libraries, and a name can hold spaces.
const librariesOf = (text) =>
  [...text.matchAll(/^[ \t]*mtllib[ \t]+(.+)$/gm)].flatMap(
    ([, names]) => names.match(/\S.*?\.mtl(?=\s|$)/gi) ?? [names.trim()],
  );

/** The libraries that are there, as one text. */
const readLibraries = (names, files) =>
  [...new Set(names)]
    .map((name) => decode(files.bytesOf(name)))
    .join('\n')
    .replace(/\t/g, ' ')
    .replace(OTHER_OPTIONS, '');

export const obj = {
  names(bytes, files) {
    const libraries = librariesOf(decode(bytes));
    const materials = new MTLLoader().parse('', '');
    const maps = [...readLibraries(libraries, files).matchAll(MAP_LINE)];
    return [
      ...libraries,
      ...maps.map(([, , line]) => materials.getTextureParams(line, {}).url),
    ];
  },

  parse(buffer, files) {
    const text = decode(buffer);
    const library = readLibraries(librariesOf(text), files);
    const materials = new MTLLoader(files.manager).parse(library, '');
    return new OBJLoader().setMaterials(materials).parse(text);
  },
};
