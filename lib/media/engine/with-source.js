import {checkBytes} from '../limits';
import {HEAD_BYTES, identify} from './formats';

// Up to this size, one read is quicker than the head and then the rest.
const ONE_READ = 16 * 2 ** 20;

/** The job's `file`, with its row of the format table. */
export async function identifyFile(job) {
  const {path, name = path} = job.args;
  const file = await job.openFile(path);
  if (file.size <= ONE_READ) {
    await file.bytes();
  }
  const row = identify(await file.read(0, HEAD_BYTES), name, file.size);
  checkBytes(row.kind, file.size);
  job.stopIfCancelled();
  return {...row, file};
}

/** Opens the job's file with its format's decoder. The caller closes `source`. */
export async function openSource(job) {
  const {file, format, kind, open} = await identifyFile(job);
  return {source: await open(file, job), file, format, kind};
}

/** Lends the job's source to `use`, and closes it afterwards. */
export async function withSource(job, use) {
  const {source, ...found} = await openSource(job);
  try {
    job.stopIfCancelled();
    return await use(source, found);
  } finally {
    source.close?.();
  }
}
