import { fail, succeed, type Result } from './result';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

/** Upper bound of UTF-16 code units per character; the longest emoji sequence has 15. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/**
 * Matches one user-perceived character: a flag, or a code point with its combining marks, variation
 * selectors, skin tones, tags and zero-width-joined code points. Hermes has no `Intl.Segmenter`.
 */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

export function countCharacters(text: string): number {
  return text.match(CHARACTER_PATTERN)?.length ?? 0;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) {
    return true;
  }
  return text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= maxLength;
}

/** Trims `text` and collapses whitespace, including pasted line breaks, to single spaces. */
export function parseName(text: string): Result<string, 'nameEmpty' | 'nameTooLong'> {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (name === '') {
    return fail('nameEmpty');
  }
  return isWithinLength(name, MAX_NAME_LENGTH) ? succeed(name) : fail('nameTooLong');
}

export function parseNote(text: string): Result<string, 'noteTooLong'> {
  const note = text.trim();
  return isWithinLength(note, MAX_NOTE_LENGTH) ? succeed(note) : fail('noteTooLong');
}

export function getFirstCharacter(text: string): string {
  return text.match(CHARACTER_PATTERN)?.[0] ?? '';
}
