import {
  refreshed,
  show,
  startAt,
  step,
  without,
} from '../../../lib/lightbox/sequence';

const at = (id, ids = 'abc') => refreshed(startAt(id), [...ids]);
/** Like 'a[b]c', or 'a(x)bc' for a guest. */
const drawn = ({ids, index, guest}) =>
  ids
    .map((id, place) => {
      if (place !== index) return id;
      return guest ? `(${id})` : `[${id}]`;
    })
    .join('');

test('stepping stops at both ends', () => {
  expect(drawn(step(at('b'), 1))).toBe('ab[c]');
  expect(drawn(step(at('c'), 1))).toBe('ab[c]');
  expect(drawn(step(at('a'), -1))).toBe('[a]bc');
});

test('removing the one on show moves on, or back from the last', () => {
  expect(drawn(without(at('b'), 'b'))).toBe('a[c]');
  expect(drawn(without(at('c'), 'c'))).toBe('a[b]');
  expect(drawn(without(at('c'), 'a'))).toBe('b[c]');
  expect(without(at('a', 'a'), 'a').ids).toEqual([]);
});

test('a reference from outside the view visits, and leaves no trace', () => {
  const visited = show(at('b'), 'x');
  expect(drawn(visited)).toBe('ab(x)c');
  expect(drawn(step(visited, -1))).toBe('a[b]c');
  expect(drawn(step(visited, 1))).toBe('ab[c]');
  expect(drawn(show(visited, 'y'))).toBe('ab(y)c');
  expect(drawn(show(visited, 'a'))).toBe('[a]bc');
  expect(drawn(refreshed(visited, [...'xabc']))).toBe('[x]abc');
});

test('a new list never changes the reference on show', () => {
  expect(drawn(refreshed(at('b'), [...'zabc']))).toBe('za[b]c');
  expect(drawn(refreshed(at('b'), [...'ac']))).toBe('a(b)c');
  expect(drawn(refreshed(at('c'), []))).toBe('(c)');
});
