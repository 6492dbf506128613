import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../domain/text';

/** Messages of the failures that several screens share. A feature spreads these into its own table. */
export const ERROR_MESSAGES = {
  overlap: 'Overlaps another plan',
  writeFailed: 'Couldn’t save. Check your free storage and try again.',
  planNotFound: 'This plan was deleted',
  noNextDate: 'The calendar ends on December 31, 9999',
  activityNotFound: 'This activity was deleted',
  nameEmpty: 'Enter a name',
  nameTooLong: `Use ${MAX_NAME_LENGTH} characters or fewer`,
  noteTooLong: `Use ${MAX_NOTE_LENGTH} characters or fewer`,
  nothingToUndo: 'Nothing to undo',
  undoChangedRemotely: 'Can’t undo: it has changed on another device',
  undoOverlap: 'Can’t undo: it would overlap another plan',
} as const;
