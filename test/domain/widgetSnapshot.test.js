import fc from 'fast-check';

import { indexById } from '../../src/domain/collections';
import { addDays, getWeekday } from '../../src/domain/dates';
import { createStandalonePlan } from '../../src/domain/plans';
import { THEMES } from '../../src/domain/themes';
import { createWidgetSnapshot, getSnapshotRange } from '../../src/domain/widgetSnapshot';
import { TODAY } from '../support/createTestApp';
import { toRange } from '../support/records';

const SETTINGS = { theme: 'paper', appearance: 'system', weekStart: 1 };

const ACTIVITIES = indexById([
  { id: 'work', name: 'Deep work', color: '#88A8FF', icon: 'laptop', sortIndex: 0 },
  { id: 'reading', name: 'Reading', color: '#4B53BC', icon: null, sortIndex: 1 },
]);

function createPlan({ date = TODAY, start = '9:00', end = '10:00', activityId = 'work', note = '' } = {}) {
  return createStandalonePlan('plan', date, { activityId, note, notify: false, ...toRange(start, end) });
}

function createSnapshot(plans, overrides = {}) {
  const input = { plans, activities: ACTIVITIES, settings: SETTINGS, today: TODAY, uses24HourClock: true };
  return createWidgetSnapshot({ ...input, nowMs: 0, ...overrides });
}

function findDay(snapshot, date = TODAY) {
  return snapshot.days.find((day) => day.date === date);
}

describe('getSnapshotRange', () => {
  it.each([
    ['2027-03-09', 1, '2027-03-01', '2027-05-02'],
    ['2027-03-09', 0, '2027-02-28', '2027-05-01'],
    ['2027-01-31', 1, '2026-12-28', '2027-02-28'],
    ['2027-12-31', 6, '2027-11-27', '2028-02-04'],
  ])('on %s with weekStart %i covers %s to %s', (today, weekStart, startDate, endDate) => {
    expect(getSnapshotRange(today, weekStart)).toEqual({ startDate, endDate });
  });
});

describe('createWidgetSnapshot', () => {
  it('gives a block its colors, icon and labels', () => {
    const snapshot = createSnapshot([createPlan({ start: '11:00', end: '11:45' })]);

    expect(findDay(snapshot).blocks).toEqual([
      {
        startMin: 660,
        endMin: 705,
        name: 'Deep work',
        color: '#88A8FF',
        textColor: '#17151C',
        icon: 'laptop',
        startLabel: '11:00',
        rangeLabel: '11:00 – 11:45',
        untilLabel: 'until 11:45',
        accessibilityLabel: 'Deep work, 11:00 to 11:45',
      },
    ]);
  });

  it('follows the 12-hour clock', () => {
    const snapshot = createSnapshot([createPlan({ start: '11:00', end: '13:00' })], {
      uses24HourClock: false,
    });

    expect(findDay(snapshot).blocks[0]).toMatchObject({
      startLabel: '11:00 AM',
      rangeLabel: '11:00 AM – 1:00 PM',
      untilLabel: 'until 1:00 PM',
    });
  });

  it('uses white text on a dark activity color', () => {
    const snapshot = createSnapshot([createPlan({ activityId: 'reading' })]);

    expect(findDay(snapshot).blocks[0].textColor).toBe('#FFFFFF');
  });

  it('draws a plan whose activity has not been synced yet in the neutral color', () => {
    const snapshot = createSnapshot([createPlan({ activityId: 'missing' })]);

    expect(findDay(snapshot).blocks[0]).toMatchObject({ name: 'Activity', color: '#C4C4C8' });
  });

  it('holds no notes', () => {
    const snapshot = createSnapshot([createPlan({ note: 'Door code 4711' })]);

    expect(JSON.stringify(snapshot)).not.toContain('Door code');
  });

  it('lists the segments of a date in the display order of the activities', () => {
    const snapshot = createSnapshot([
      createPlan({ start: '6:00', end: '9:00', activityId: 'reading' }),
      createPlan({ start: '9:00', end: '10:00' }),
    ]);

    expect(findDay(snapshot).segments).toEqual([
      { color: '#88A8FF', fraction: 0.25 },
      { color: '#4B53BC', fraction: 0.75 },
    ]);
  });

  it('labels a date with its total and its activities', () => {
    const snapshot = createSnapshot([
      createPlan({ start: '9:00', end: '11:00' }),
      createPlan({ start: '11:00', end: '12:30', activityId: 'reading' }),
    ]);

    expect(findDay(snapshot)).toMatchObject({
      dayLabel: '9',
      weekdayLabel: 'T',
      totalLabel: '3.5 h',
      accessibilityLabel: 'March 9, 3.5 h, Deep work 2 h, Reading 1.5 h',
    });
  });

  it('scales each bar to the largest total of its own week', () => {
    const snapshot = createSnapshot([
      createPlan({ date: '2027-03-08', end: '10:00' }),
      createPlan({ date: '2027-03-09', end: '13:00' }),
      createPlan({ date: '2027-03-15', end: '10:00' }),
    ]);

    const dates = ['2027-03-08', '2027-03-09', '2027-03-10', '2027-03-15', '2027-03-22'];
    expect(dates.map((date) => findDay(snapshot, date).barFraction)).toEqual([0.25, 1, 0, 1, 0]);
  });

  it('totals a week across a month boundary', () => {
    const snapshot = createSnapshot([createPlan({ date: '2027-03-31' }), createPlan({ date: '2027-04-01' })]);

    const week = snapshot.weeks.find(({ dates }) => dates.includes('2027-03-31'));
    expect(week).toMatchObject({ totalLabel: '2 h', hasPlans: true });
  });

  it('excludes the dates of adjacent months from a month total', () => {
    const snapshot = createSnapshot([createPlan({ date: '2027-03-31' }), createPlan({ date: '2027-05-01' })]);

    expect(snapshot.months).toMatchObject([
      { title: 'March', totalLabel: '1 h', hasPlans: true },
      { title: 'April', totalLabel: '0 h', hasPlans: false },
    ]);
  });

  it.each([
    ['system', 'light', 'dark'],
    ['light', 'light', 'light'],
    ['dark', 'dark', 'dark'],
  ])('with appearance %s uses the %s and %s colors of the theme', (appearance, lightScheme, darkScheme) => {
    const snapshot = createSnapshot([], { settings: { ...SETTINGS, theme: 'ocean', appearance } });

    expect([snapshot.lightColors.accent, snapshot.darkColors.accent]).toEqual([
      THEMES.ocean[lightScheme].accent,
      THEMES.ocean[darkScheme].accent,
    ]);
  });

  describe('for any date and week start', () => {
    const snapshotArbitrary = fc
      .tuple(fc.integer({ min: 0, max: 1500 }), fc.integer({ min: 0, max: 6 }))
      .map(([dayOffset, weekStart]) =>
        createSnapshot([], { today: addDays(TODAY, dayOffset), settings: { ...SETTINGS, weekStart } }),
      );

    it('has only whole weeks that begin on the week start', () => {
      fc.assert(
        fc.property(snapshotArbitrary, ({ weeks, weekStart }) =>
          weeks.every(({ dates }) => dates.length === 7 && getWeekday(dates[0]) === weekStart),
        ),
      );
    });

    it('has a day for every date that a week or month refers to', () => {
      fc.assert(
        fc.property(snapshotArbitrary, (snapshot) => {
          const weekDates = snapshot.weeks.flatMap(({ dates }) => dates);
          const monthDates = snapshot.months.flatMap(({ rows }) => rows.flat().filter(Boolean));
          return [...weekDates, ...monthDates].every((date) => findDay(snapshot, date) !== undefined);
        }),
      );
    });
  });
});
