import {act, renderHook, waitFor} from '@testing-library/react-native';

import {addReferences, countReferences} from '../../../lib/db';
import {useQuery} from '../../../lib/state/use-query';
import {useReferenceList} from '../../../lib/state/use-reference-list';
import {
  addReference,
  openEmptyLibrary,
  referenceFacts,
} from '../../support/library';

beforeEach(openEmptyLibrary);

test('a slow read keeps the last result, asks for a spinner and skips stale reads', async () => {
  const pending = [];
  const read = (text) =>
    new Promise((resolve) => {
      pending.push({text, finish: () => resolve(text.toUpperCase())});
    });
  const {result, rerender} = renderHook((text) => useQuery(read, [text]), {
    initialProps: 'a',
  });
  await act(async () => pending[0].finish());

  ['ab', 'abc', 'abcd'].forEach(rerender);
  await waitFor(() => expect(result.current.slow).toBe(true), {
    timeout: 10_000,
  });
  expect(result.current).toMatchObject({data: 'A', fresh: false});

  await act(async () => pending[1].finish());
  await act(async () => pending[2].finish());
  expect(pending.map(({text}) => text)).toEqual(['a', 'ab', 'abcd']);
  expect(result.current).toMatchObject({
    data: 'ABCD',
    fresh: true,
    slow: false,
  });
});

test('a result follows the database', async () => {
  const {result} = renderHook(() => useQuery(countReferences, [{}]));
  await waitFor(() => expect(result.current.data).toBe(0));
  await act(() => addReference('a.jpg'));
  await waitFor(() => expect(result.current.data).toBe(1));
});

test('a list pages to its end, and a change keeps the unchanged objects', async () => {
  await addReferences(
    Array.from({length: 150}, (_, n) => referenceFacts(`${n}.jpg`)),
  );
  const {result} = renderHook(() => useReferenceList({sort: 'name'}));
  for (const length of [60, 120]) {
    await waitFor(() => expect(result.current.references).toHaveLength(length));
    await act(async () => result.current.loadMore());
  }
  await waitFor(() => expect(result.current.complete).toBe(true));
  const before = result.current.references;
  expect(before.map(({fileName}) => parseInt(fileName, 10))).toEqual([
    ...before.keys(),
  ]);

  await act(() => addReference('999.jpg'));
  await waitFor(() => expect(result.current.references).toHaveLength(151));
  expect(result.current.references[149]).toBe(before[149]);
});
