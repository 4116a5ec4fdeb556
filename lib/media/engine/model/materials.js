import {Color, DoubleSide} from 'three';

const CLAY = new Color('#c9c9c9');
const POINT_PIXELS = 2;

export const materialsOf = ({material = []}) => [material].flat();

/** A texture that never loaded would be drawn black. */
function dropMissingTextures(material) {
  Object.entries(material).forEach(([slot, value]) => {
    if (value?.isTexture && value.version === 0) {
      material[slot] = null;
    }
  });
}

function makeVisible(material, {geometry}) {
  const meantForTexture = Boolean(material.map);
  dropMissingTextures(material);
  const {color, map, vertexColors} = material;
  const unlit = material.isMeshBasicMaterial;
  const black = color.getHex() === 0;
  // In the tools that write the older formats, a texture replaces the colour.
  const isGltf = material.isMeshStandardMaterial;
  if (map && !isGltf && !unlit) {
    color.setScalar(1);
  }
  // Pure white is what loaders give a surface with no material.
  const blank = color.getHex() === 0xffffff || (black && meantForTexture);
  if (blank && !map && !vertexColors && !unlit) {
    color.copy(CLAY);
  }
  // Only glTF says which side is the front. Scans and sculpts are often open.
  if (!isGltf) {
    material.side = DoubleSide;
  }
  if (!geometry.hasAttribute('normal')) {
    material.flatShading = true;
  }
  if (material.isPointsMaterial) {
    Object.assign(material, {size: POINT_PIXELS, sizeAttenuation: false});
  }
}

/** Makes whatever a loader gave show its form under the studio's lights. */
export function prepareMaterials(object) {
  object.traverse((part) => {
    if (part.isLight) {
      part.layers.disableAll();
    }
    // The bounds of a skinned mesh do not follow its bones.
    part.frustumCulled = false;
    materialsOf(part).forEach((material) => makeVisible(material, part));
  });
}
