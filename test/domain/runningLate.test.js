import fc from 'fast-check';

import { comparePlans } from '../../src/domain/plans';
import { computeDelayOutcomes, getDefaultFirstPlan, parseDelay } from '../../src/domain/runningLate';
import { formatTime } from '../../src/domain/timeLabels';
import { hasOverlap, isValidTimeRange } from '../../src/domain/timeRange';
import { toMinutes, toRange } from '../support/records';

/** Creates plans with the ids "0", "1", … from strings such as "9:00-10:00". */
function createPlans(times) {
  return times.map((time, index) => ({ id: String(index), ...toRange(...time.split('-')) }));
}

function formatOutcomes(times, request) {
  const outcomes = computeDelayOutcomes(createPlans(times), {
    firstPlanId: '0',
    fixedPlanIds: [],
    ...request,
  });
  return outcomes.map(({ kind, range }) =>
    range ? `${kind} ${formatTime(range.startMin, true)}-${formatTime(range.endMin, true)}` : kind,
  );
}

describe('computeDelayOutcomes', () => {
  it.each([
    [
      'moves a later plan only by what the gap does not absorb',
      ['9:00-10:00', '10:30-11:00', '12:00-13:00'],
      { delayMin: 40 },
      ['moved 9:40-10:40', 'moved 10:40-11:10', 'unchanged'],
    ],
    [
      'omits the plans before the first plan',
      ['8:00-9:00', '9:00-10:00'],
      { firstPlanId: '1', delayMin: 7 },
      ['moved 9:07-10:07'],
    ],
    [
      'shortens a plan that runs into a fixed plan',
      ['9:00-10:00', '10:00-11:00', '11:00-12:00'],
      { delayMin: 40, fixedPlanIds: ['1'] },
      ['shortened 9:40-10:00', 'fixed', 'unchanged'],
    ],
    ['shortens a plan that runs past 24:00', ['23:00-23:45'], { delayMin: 30 }, ['shortened 23:30-24:00']],
    [
      'keeps the duration of a plan that ends at 24:00',
      ['23:00-23:30'],
      { delayMin: 30 },
      ['moved 23:30-24:00'],
    ],
    [
      'leaves no time for a plan that would start at 24:00',
      ['23:30-24:00'],
      { delayMin: 30 },
      ['noTimeLeft'],
    ],
    [
      'does not move a plan past a fixed plan',
      ['9:00-9:30', '9:30-10:00', '10:00-11:00'],
      { delayMin: 180, fixedPlanIds: ['1'] },
      ['noTimeLeft', 'fixed', 'unchanged'],
    ],
    [
      'moves the first plan even if it is marked as fixed',
      ['9:00-10:00'],
      { delayMin: 5, fixedPlanIds: ['0'] },
      ['moved 9:05-10:05'],
    ],
    [
      'leaves overlapping plans that the delay does not reach',
      ['9:00-10:00', '14:00-15:00', '14:30-15:30'],
      { delayMin: 5 },
      ['moved 9:05-10:05', 'unchanged', 'unchanged'],
    ],
  ])('%s', (_description, times, request, expected) => {
    expect(formatOutcomes(times, request)).toEqual(expected);
  });

  describe('for any plans and delay', () => {
    const planSpec = fc.record({
      startMin: fc.integer({ min: 0, max: 1439 }),
      durationMin: fc.integer({ min: 1, max: 180 }),
      isFixed: fc.constantFrom(false, false, false, true),
    });
    const delayMinutes = fc.oneof(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 1439 }));

    /** Calls `assertResult` with the ranges before and after each applicable delay. The plans can overlap. */
    function assertForEveryDelay(assertResult) {
      const specs = fc.array(planSpec, { minLength: 1, maxLength: 12 });
      const property = fc.property(specs, fc.nat(), delayMinutes, (planSpecs, firstIndex, delayMin) => {
        const plans = planSpecs
          .map(({ startMin, durationMin, isFixed }, index) => {
            return { id: String(index), startMin, endMin: Math.min(1440, startMin + durationMin), isFixed };
          })
          .sort(comparePlans);
        const fixedPlanIds = plans.filter((plan) => plan.isFixed).map((plan) => plan.id);
        const firstPlanId = plans[firstIndex % plans.length].id;
        const outcomes = computeDelayOutcomes(plans, { firstPlanId, delayMin, fixedPlanIds });
        fc.pre(outcomes.every(({ kind }) => kind !== 'noTimeLeft'));

        const getRange = (plan) => outcomes.find((outcome) => outcome.plan === plan)?.range ?? plan;
        assertResult(plans, plans.map(getRange));
      });
      fc.assert(property, { numRuns: 1000 });
    }

    function listOverlappingPairs(ranges) {
      return ranges.flatMap((range, index) =>
        ranges.flatMap((other, otherIndex) =>
          index < otherIndex && hasOverlap(range, other) ? [`${index},${otherIndex}`] : [],
        ),
      );
    }

    it('creates no overlap', () => {
      assertForEveryDelay((before, after) => {
        expect(listOverlappingPairs(before)).toEqual(expect.arrayContaining(listOverlappingPairs(after)));
      });
    });

    it('keeps every range inside the date', () => {
      assertForEveryDelay((_before, after) => expect(after.every(isValidTimeRange)).toBe(true));
    });
  });
});

describe('getDefaultFirstPlan', () => {
  it.each([
    ['the plan in progress', '9:59', '0'],
    ['the next plan once the current one has ended', '10:00', '1'],
    ['the last plan after every plan has ended', '20:00', '1'],
  ])('returns %s', (_description, now, expectedId) => {
    expect(getDefaultFirstPlan(createPlans(['9:00-10:00', '11:00-12:00']), toMinutes(now)).id).toBe(
      expectedId,
    );
  });
});

describe('parseDelay', () => {
  it.each(['40', ' 40 ', '040', '+40', '40m', '40 min', '40 Minutes', '４０', '٤٠'])(
    'parses %j as 40',
    (text) => {
      expect(parseDelay(text)).toEqual({ ok: true, value: 40 });
    },
  );

  it.each([
    ['', 'delayInvalid'],
    ['soon', 'delayInvalid'],
    ['-5', 'delayInvalid'],
    ['1.5', 'delayInvalid'],
    ['1:30', 'delayInvalid'],
    ['2 h', 'delayInvalid'],
    ['0', 'delayTooShort'],
    ['1440', 'delayTooLong'],
    ['99999999999999999999999', 'delayTooLong'],
  ])('rejects %j with %s', (text, error) => {
    expect(parseDelay(text)).toEqual({ ok: false, error });
  });
});
