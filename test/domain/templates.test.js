import { splitWeekBlocks } from '../../src/domain/templates';
import { toRange } from '../support/records';

describe('splitWeekBlocks', () => {
  const [SUNDAY, MONDAY] = [0, 1];
  const SUNDAY_SHIFT = {
    ...toRange('22:00', '24:00'),
    dayOffset: SUNDAY,
    continuation: toRange('0:00', '6:00'),
  };

  it('adds a continuation to the next weekday', () => {
    expect(splitWeekBlocks([SUNDAY_SHIFT], SUNDAY)).toEqual([
      SUNDAY_SHIFT,
      { ...toRange('0:00', '6:00'), dayOffset: MONDAY },
    ]);
  });

  it('omits a continuation after the last day of the week', () => {
    expect(splitWeekBlocks([SUNDAY_SHIFT], MONDAY)).toEqual([SUNDAY_SHIFT]);
  });
});
