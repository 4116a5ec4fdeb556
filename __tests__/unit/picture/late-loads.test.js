import {waitFor} from '@testing-library/react-native';

import {ImageDecoder, MediaError, previewPath} from '../../../lib/media';
import {acquireUrl} from '../../../lib/picture/urls';
import {writeBytes} from '../../../lib/platform/files';

const photo = (name) => ({kind: 'image', uri: name, contentHash: name});
let jobs;

function want(reference) {
  const {loading, release} = acquireUrl(reference, 'preview');
  loading.catch(() => {});
  return release;
}

beforeEach(() => {
  jobs = [];
  jest.spyOn(ImageDecoder, 'preview').mockImplementation(
    (uri, path, {signal}) =>
      new Promise((resolve, reject) => {
        jobs.push({uri, signal});
        signal.addEventListener('abort', () =>
          reject(new MediaError('cancelled')),
        );
      }),
  );
});

const stillWanted = () =>
  jobs.filter(({signal}) => !signal.aborted).map(({uri}) => uri);

test('pictures that were paged past are not made ahead of the one on show', async () => {
  for (let passed = 0; passed < 20; passed++) want(photo(`passed${passed}`))();
  want(photo('shown'));
  await waitFor(() => expect(stillWanted()).toEqual(['shown']));
});

test('a picture is made until its last user leaves, and again for the next', async () => {
  const releases = [want(photo('shared')), want(photo('shared'))];
  await waitFor(() => expect(jobs).toHaveLength(1));
  releases[0]();
  expect(stillWanted()).toEqual(['shared']);
  releases[1]();
  expect(stillWanted()).toEqual([]);
  want(photo('shared'));
  await waitFor(() => expect(stillWanted()).toEqual(['shared']));
});

test('a picture that a crash left empty is made again, and a whole one is not', async () => {
  await writeBytes(previewPath('whole'), Buffer.from('picture'));
  await writeBytes(previewPath('empty'), Buffer.alloc(0));
  const releases = ['whole', 'empty'].map(photo).map(want);
  await waitFor(() => expect(stillWanted()).toEqual(['empty']));
  releases.forEach((release) => release());
});
