import fc from 'fast-check';

import { deletePlans } from '../../src/actions/deletePlans';
import { duplicatePlan, savePlan, splitPlan } from '../../src/actions/planActions';
import { editSeries, startRepeat, stopRepeat } from '../../src/actions/seriesActions';
import { undo } from '../../src/actions/undo';
import { getPlan } from '../../src/database/planQueries';
import { WEEKDAYS } from '../../src/domain/dates';
import { pickPlanFields } from '../../src/domain/planInput';
import { hasOverlap } from '../../src/domain/timeRange';
import { runCleanups } from '../support/cleanup';
import { buildInput, changeSeries, createSeriesApp, getDate, getUpcomingPlans } from '../support/series';
import { SeriesModel } from '../support/SeriesModel';

const DAY_COUNT = 42;
const RUN_COUNT = 25;
const CONFIRMATIONS = { unmatchedExceptions: 'keep', acceptsSkippedDates: true };

const anyScope = fc.constantFrom('one', 'following', 'all');
const anySeriesScope = fc.constantFrom('following', 'all');
const anyTimes = fc
  .integer({ min: 16, max: 22 })
  .map((step) => ({ startMin: step * 30, endMin: step * 30 + 60 }));
const anyChanges = fc.oneof(anyTimes, fc.record({ note: fc.constantFrom('', 'a', 'b') }));
const anyRule = fc
  .tuple(fc.integer({ min: 1, max: 3 }), fc.option(fc.subarray([...WEEKDAYS], { minLength: 1 }), { freq: 2 }))
  .map(([interval, weekdays]) => ({
    freq: weekdays ? 'weekly' : 'daily',
    interval,
    weekdays: weekdays ?? [],
  }));

function createOperation(kind, fields) {
  return fc.record({ kind: fc.constant(kind), targetIndex: fc.nat(DAY_COUNT), ...fields });
}

function assertProperty(...args) {
  return fc.assert(fc.asyncProperty(...args).afterEach(runCleanups), { numRuns: RUN_COUNT });
}

describe('random operations on one series', () => {
  const anyOperation = fc.oneof(
    { weight: 4, arbitrary: createOperation('editFields', { scope: anyScope, changes: anyChanges }) },
    { weight: 3, arbitrary: createOperation('editRule', { scope: anySeriesScope, rule: anyRule }) },
    { weight: 1, arbitrary: createOperation('setEndDate', { dayCount: fc.nat(DAY_COUNT) }) },
    { weight: 1, arbitrary: createOperation('delete', { scope: anyScope }) },
  );

  async function applyOperation({ app, getId }, model, index, { kind, scope, changes, rule, dayCount }) {
    const planId = getId(index);
    switch (kind) {
      case 'editFields':
        model.editFields(index, scope, changes);
        return scope === 'one'
          ? savePlan(app, planId, { ...(await getPlan(app.database, planId)), ...changes })
          : changeSeries(app, planId, scope, { changes });
      case 'editRule':
        model.editRule(index, scope, rule);
        return changeSeries(app, planId, scope, { repeat: rule, ...CONFIRMATIONS });
      case 'setEndDate':
        model.setLastIndex(index, index + dayCount);
        return changeSeries(app, planId, 'following', {
          repeat: { untilDate: getDate(index + dayCount) },
          ...CONFIRMATIONS,
        });
      case 'delete':
        model.deleteScope(index, scope);
        return deletePlans(app, planId, { scope });
    }
  }

  it('display the same plans as a per-date model', () =>
    assertProperty(
      anyRule,
      fc.array(anyOperation, { minLength: 4, maxLength: 10 }),
      async (rule, operations) => {
        const fixture = await createSeriesApp(rule);
        const { date: _date, ...fields } = buildInput();
        const model = new SeriesModel(DAY_COUNT, fields, rule);

        for (const operation of operations) {
          const indexes = model.listOccurrenceIndexes();
          if (indexes.length === 0) {
            return;
          }
          const result = await applyOperation(
            fixture,
            model,
            indexes[operation.targetIndex % indexes.length],
            operation,
          );
          // The model has no refusal for a rule whose first date is after the end date.
          if (result.error === 'noOccurrences') {
            return;
          }

          expect(result.ok).toBe(true);
          expect((await getUpcomingPlans(fixture.app, DAY_COUNT)).map(pickPlanFields)).toEqual(
            model.listPlans(),
          );
        }
      },
    ));
});

describe('random editor actions on several series', () => {
  const ACTIONS = {
    create: ({ app, input, repeat }) => startRepeat(app, null, input, repeat),
    convert: ({ app, plan, input, repeat }) =>
      startRepeat(app, plan.seriesId ? null : plan.id, input, repeat),
    save: ({ app, plan, input }) => savePlan(app, plan.id, input),
    editInput: ({ app, plan, input, scope, repeat }) =>
      editSeries(app, plan.id, { scope, input, repeat, ...CONFIRMATIONS, unmatchedExceptions: 'delete' }),
    editRule: ({ app, plan, scope, repeat }) =>
      editSeries(app, plan.id, { scope, input: plan, repeat, ...CONFIRMATIONS }),
    stop: ({ app, plan, input }) => stopRepeat(app, plan.id, input, CONFIRMATIONS),
    split: ({ app, plan }) => splitPlan(app, plan.id, plan.startMin + 10),
    duplicate: ({ app, plan }) => duplicatePlan(app, plan.id),
    deleteOne: ({ app, plan }) => deletePlans(app, plan.id, { scope: 'one', includesContinuation: true }),
    deleteSeries: ({ app, plan, scope }) => deletePlans(app, plan.id, { scope, includesContinuation: true }),
  };
  const anyOvernightTimes = anyTimes.map(({ endMin }) => ({ startMin: 1380, endMin, endsNextDay: true }));
  const anySteps = fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(ACTIONS)),
      targetIndex: fc.nat(200),
      scope: anySeriesScope,
      changes: fc.oneof(anyChanges, anyOvernightTimes, fc.record({ date: fc.nat(20).map(getDate) })),
      rule: anyRule,
      untilDate: fc.option(fc.nat(DAY_COUNT).map(getDate), { freq: 2 }),
    }),
    { minLength: 4, maxLength: 10 },
  );

  async function getDisplayedPlans(app) {
    return (await getUpcomingPlans(app, DAY_COUNT)).map((plan) => ({ id: plan.id, ...pickPlanFields(plan) }));
  }

  /** Runs `steps` and returns the displayed plans before each undo entry, oldest first. */
  async function runSteps(app, steps) {
    const history = [];
    for (const { name, targetIndex, scope, changes, rule, untilDate } of steps) {
      const displayedPlans = await getDisplayedPlans(app);
      const plans = await getUpcomingPlans(app, DAY_COUNT);
      const plan = plans[targetIndex % plans.length] ?? { ...buildInput(), id: 'missing' };
      await ACTIONS[name]({
        app,
        plan,
        scope,
        input: { ...plan, ...changes },
        repeat: { ...rule, untilDate },
      });
      if (app.stores.undo.getState().entries.length > history.length) {
        history.push(displayedPlans);
      }
    }
    return history;
  }

  it('never display an overlap', () =>
    assertProperty(anySteps, async (steps) => {
      const { app } = await createSeriesApp();

      await runSteps(app, steps);

      const plans = await getDisplayedPlans(app);
      const overlapsPrevious = (plan, index) =>
        plans[index - 1]?.date === plan.date && hasOverlap(plan, plans[index - 1]);
      expect(plans.filter(overlapsPrevious)).toEqual([]);
    }));

  it('are each undone to the plans that were displayed before', () =>
    assertProperty(anySteps, async (steps) => {
      const { app } = await createSeriesApp();
      const history = await runSteps(app, steps);

      for (const expectedPlans of history.reverse()) {
        expect((await undo(app)).ok).toBe(true);
        expect(await getDisplayedPlans(app)).toEqual(expectedPlans);
      }
    }));
});
