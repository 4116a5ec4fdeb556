import {checkBytes} from '../limits';
import {HEAD_BYTES, identify} from './formats';

// Up to this size, one read is quicker than the head and then the rest.
const ONE_READ = 16 * 2 ** 20;

/**
 * Opens the job's file with its format's decoder, lends it to `use`, and closes
 * it afterwards.
 */
export async function withSource(job, use) {
  const {path, name = path} = job.args;
  const file = await job.openFile(path);
  if (file.size <= ONE_READ) {
    await file.bytes();
  }
  const {format, kind, open} = identify(await file.read(0, HEAD_BYTES), name);
  checkBytes(kind, file.size);
  job.stopIfCancelled();
  const source = await open(file, job);
  try {
    job.stopIfCancelled();
    return await use(source, {file, format, kind});
  } finally {
    source.close?.();
  }
}
