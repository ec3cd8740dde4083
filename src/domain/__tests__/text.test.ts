import { limitTextEdit, truncateText } from '../text';

test('truncateText never splits a surrogate pair', () => {
  expect(truncateText('a📍📍', 2)).toBe('a📍');
});

describe('limitTextEdit', () => {
  test('keeps text within the limit', () => {
    expect(limitTextEdit('abc', 'abcd', 5)).toBe('abcd');
  });

  test('blocks typing at the end of a full field', () => {
    expect(limitTextEdit('abcde', 'abcdeX', 5)).toBe('abcde');
  });

  test('blocks typing in the middle of a full field', () => {
    expect(limitTextEdit('abcde', 'abXcde', 5)).toBe('abcde');
  });

  test('cuts a paste in the middle, not the text after it', () => {
    expect(limitTextEdit('abc', 'aWXYZbc', 5)).toBe('aWXbc');
  });

  test('keeps the start of a paste that replaces the text', () => {
    expect(limitTextEdit('abc', 'TUVWXYZ', 5)).toBe('TUVWX');
  });
});
