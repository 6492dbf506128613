import { ERROR_MESSAGES } from '../errorMessages';

export const ACTIVITY_MESSAGES = {
  ...ERROR_MESSAGES,
  nameDuplicate: 'You already have an activity with this name',
  nameArchived: 'An archived activity has this name. Unarchive it, or type another name.',
  activityInUse: 'Plans, repeats or templates use it, so it stays archived',
  colorInvalid: 'Type a color like #88A8FF',
} as const;
