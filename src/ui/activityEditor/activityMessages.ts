import { ERROR_MESSAGES } from '../errorMessages';

export const ACTIVITY_MESSAGES = {
  ...ERROR_MESSAGES,
  nameDuplicate: 'You already have an activity with this name',
  nameArchived: 'An archived activity has this name. Unarchive it in Activities.',
  colorInvalid: 'Type a color like #88A8FF',
} as const;
