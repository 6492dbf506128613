import { createTimeInput, parseTimeInput, stepTimeInput } from '../../src/domain/timeInput';
import { toRange } from '../support/records';

const NINE_TO_TEN = createTimeInput(toRange('9:00', '10:00'));

describe('parseTimeInput', () => {
  it.each([
    [{ startText: 'x' }, 'startInvalid'],
    [{ startText: '24:00' }, 'startAtEndOfDay'],
    [{ endText: '' }, 'endInvalid'],
    [{ endText: '8' }, 'endNotAfterStart'],
    [{ endText: '9' }, 'endNotAfterStart'],
  ])('rejects %j with %s', (texts, error) => {
    expect(parseTimeInput({ ...NINE_TO_TEN, ...texts }, true)).toEqual({ ok: false, error });
  });

  it('reads a typed end relative to the typed start', () => {
    const result = parseTimeInput({ ...NINE_TO_TEN, startText: '7pm', endText: '10' }, false);

    expect(result.value).toEqual(toRange('19:00', '22:00'));
  });

  it.each([
    [{ endText: '8' }, ['19:00', '8:00']],
    [{ endText: '630' }, ['19:00', '6:30']],
    [{ endText: '8pm' }, ['19:00', '20:00']],
    [{ startText: '7am', endText: '7' }, ['7:00', '19:00']],
  ])('reads %j for a range from 7 PM to 7 AM as %j', (texts, expectedTimes) => {
    const input = createTimeInput(toRange('19:00', '24:00'), toRange('0:00', '7:00'));

    expect(parseTimeInput({ ...input, ...texts }, false, true).value).toEqual(toRange(...expectedTimes));
  });

  it('accepts an end before the start with canEndNextDay', () => {
    expect(parseTimeInput({ ...NINE_TO_TEN, endText: '8' }, true, true).value).toEqual(
      toRange('9:00', '8:00'),
    );
  });
});

describe('stepTimeInput', () => {
  it.each([
    ['moves an off-grid start to the next line', ['9:07', '10:00'], 'start', 1, ['9:15', '10:00']],
    ['moves an off-grid end to the previous line', ['9:00', '10:07'], 'end', -1, ['9:00', '10:00']],
    ['moves the end when the start reaches it', ['9:00', '9:15'], 'start', 1, ['9:15', '9:30']],
    ['stops at 0:00', ['0:00', '1:00'], 'start', -1, ['0:00', '1:00']],
    ['stops at 24:00', ['23:00', '24:00'], 'end', 1, ['23:00', '24:00']],
  ])('%s', (_name, times, edge, direction, expectedTimes) => {
    const input = createTimeInput(toRange(...times));

    expect(stepTimeInput(input, edge, direction, 15)).toMatchObject(toRange(...expectedTimes));
  });
});
