import { countCharacters, parseName, parseNote } from '../../src/domain/text';

it.each(['a', 'é', 'e\u0301', '😀', '👍🏽', '🇩🇪', '👨‍👩‍👧‍👦', '1️⃣', '❤️‍🔥'])('counts %s as one character', (text) => {
  expect(countCharacters(text)).toBe(1);
});

it('trims a name and collapses its whitespace', () => {
  expect(parseName('\u00A0Deep \n work ')).toEqual({ ok: true, value: 'Deep work' });
});

it('accepts a name of 40 emoji', () => {
  expect(parseName('👨‍👩‍👧‍👦'.repeat(40)).ok).toBe(true);
});

it('rejects a name of 41 characters', () => {
  expect(parseName('x'.repeat(41))).toEqual({ ok: false, error: 'nameTooLong' });
});

it('rejects a note of 501 characters', () => {
  expect(parseNote('x'.repeat(501))).toEqual({ ok: false, error: 'noteTooLong' });
});
