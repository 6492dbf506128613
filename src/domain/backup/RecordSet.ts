import { groupBy, indexById } from '../collections';
import { toSingleDateRange, type DateString } from '../dates';
import type { AnyRecord, Plan, RecordOfType, RecordType } from '../records';
import { computeSchedule, listSegmentSpans, type SegmentSpan } from '../schedule';
import { getOriginalDate } from '../seriesIds';

function isMovedException(plan: Plan): boolean {
  return plan.isException && getOriginalDate(plan.id) !== plan.date;
}

/** An in-memory index over every record of a backup or a database, including tombstones. */
export class RecordSet {
  readonly spans: readonly SegmentSpan[];

  private readonly recordById: ReadonlyMap<string, AnyRecord>;
  private readonly recordsByType: ReadonlyMap<RecordType, AnyRecord[]>;
  private readonly storedPlansByDate: ReadonlyMap<DateString, Plan[]>;
  private readonly movedPlansByOriginalDate: ReadonlyMap<DateString | null, Plan[]>;
  private readonly displayedPlansByDate = new Map<DateString, Plan[]>();

  constructor(records: readonly AnyRecord[]) {
    this.recordById = indexById(records);
    this.recordsByType = groupBy(this.recordById.values(), (record) => record.type);
    this.storedPlansByDate = groupBy(this.listRecords('plan'), (plan) => plan.date);
    this.movedPlansByOriginalDate = groupBy(this.listRecords('plan').filter(isMovedException), (plan) =>
      getOriginalDate(plan.id),
    );
    this.spans = listSegmentSpans(this.listRecords('series'));
  }

  hasRecord(id: string): boolean {
    return this.recordById.has(id);
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOfType<Type> | null {
    const record = this.recordById.get(id);
    return record?.type === type ? (record as RecordOfType<Type>) : null;
  }

  listRecords<Type extends RecordType>(type: Type): readonly RecordOfType<Type>[] {
    return (this.recordsByType.get(type) ?? []) as RecordOfType<Type>[];
  }

  /** Returns the stored plans and the computed occurrences that `date` displays. */
  getDatePlans(date: DateString): readonly Plan[] {
    let plans = this.displayedPlansByDate.get(date);
    if (!plans) {
      const storedPlans = [
        ...(this.storedPlansByDate.get(date) ?? []),
        ...(this.movedPlansByOriginalDate.get(date) ?? []),
      ];
      plans = computeSchedule(storedPlans, this.spans, toSingleDateRange(date)).plans;
      this.displayedPlansByDate.set(date, plans);
    }
    return plans;
  }
}
