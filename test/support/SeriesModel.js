import { isDeepStrictEqual } from 'node:util';

import { getWeekday } from '../../src/domain/dates';
import { getDate } from './series';

/**
 * One series as a value per day, without segments, markers or ids. Days are indexes from `TODAY`, a Tuesday,
 * and weeks start on Monday. A day has the `rule` and `fields` in effect, and an optional `exception`.
 */
export class SeriesModel {
  constructor(dayCount, fields, rule) {
    this.days = Array.from({ length: dayCount }, () => ({ fields, rule: { ...rule, originIndex: 0 } }));
    this.lastIndex = Infinity;
  }

  /** Returns true if the day, or for a weekly rule its week, is a whole number of intervals from the origin. */
  isInPhase(index) {
    const { rule } = this.days[index];
    const toUnitIndex = (dayIndex) => (rule.freq === 'daily' ? dayIndex : Math.floor((dayIndex + 1) / 7));
    return Boolean(rule) && (toUnitIndex(index) - toUnitIndex(rule.originIndex)) % rule.interval === 0;
  }

  isMatch(index) {
    const { rule } = this.days[index];
    return (
      index <= this.lastIndex &&
      this.isInPhase(index) &&
      (rule.freq === 'daily' || rule.weekdays.includes(getWeekday(getDate(index))))
    );
  }

  /** Returns the fields that are displayed on a day, or null. */
  getFields(index) {
    const { exception, fields } = this.days[index];
    if (exception) {
      return exception === 'deleted' ? null : exception;
    }
    return this.isMatch(index) ? fields : null;
  }

  listPlans() {
    return this.days.flatMap((_, index) => {
      const fields = this.getFields(index);
      return fields ? [{ date: getDate(index), ...fields }] : [];
    });
  }

  /** Returns the days that display an occurrence of the series. */
  listOccurrenceIndexes() {
    return [...this.days.keys()].filter((index) => this.isMatch(index) && this.getFields(index));
  }

  listScopeDays(index, scope) {
    return this.days.slice(scope === 'all' ? 0 : index).filter(({ rule }) => rule);
  }

  editFields(index, scope, changes) {
    const day = this.days[index];
    const fields = { ...this.getFields(index), ...changes };
    const isChanged = !isDeepStrictEqual(fields, this.getFields(index));
    if (isChanged) {
      day.exception = fields;
    }
    if (scope !== 'one') {
      const days = isChanged ? this.listScopeDays(index, scope) : [];
      days.forEach((other) => (other.fields = { ...other.fields, ...changes }));
      this.releaseException(index);
    }
  }

  /** Exceptions that no longer match are kept. */
  editRule(index, scope, rule) {
    const day = this.days[index];
    const { originIndex: _originIndex, ...previousRule } = day.rule;
    if (!isDeepStrictEqual(previousRule, rule)) {
      const next = { fields: day.fields, rule: { ...rule, originIndex: index } };
      this.listScopeDays(index, scope).forEach((other) => Object.assign(other, next));
      // The edited series begins at its first day, or for a weekly rule its first week, that is in phase.
      for (let other = 0; scope === 'all' && !this.isInPhase(other); other++) {
        this.days[other].rule = null;
      }
    }
    this.releaseException(index);
  }

  releaseException(index) {
    const day = this.days[index];
    if (this.isMatch(index) && isDeepStrictEqual(day.exception, day.fields)) {
      day.exception = undefined;
    }
  }

  setLastIndex(index, lastIndex) {
    this.lastIndex = lastIndex;
    this.releaseException(index);
  }

  deleteScope(index, scope) {
    if (scope === 'one') {
      this.days[index].exception = 'deleted';
      return;
    }
    const firstIndex = scope === 'all' ? 0 : index;
    this.lastIndex = firstIndex - 1;
    this.days.slice(firstIndex).forEach((day) => (day.exception &&= 'deleted'));
  }
}
