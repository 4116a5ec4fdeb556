import {loadModelBundle} from '../formats/models';
import {identifyFile} from '../with-source';

/**
 * The files that a model names, spelled as it spells them. An OBJ names its
 * textures only once its material library is among the job's `sideFiles`.
 */
export async function sideFileNames(_, job) {
  const {file, format, kind} = await identifyFile(job);
  return kind === 'model3d'
    ? (await loadModelBundle()).sideFileNames(format, file, job)
    : [];
}
