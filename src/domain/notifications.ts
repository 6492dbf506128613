import { resolveActivity, type ActivityIndex } from './activities';
import { addDays, MS_PER_DAY, MS_PER_MINUTE, type DateRange, type DateString } from './dates';
import { formatDeepLink } from './deepLinks';
import { toInstantMs } from './localTime';
import type { Plan } from './records';
import { formatTimeRange } from './timeLabels';

const WINDOW_DAY_COUNT = 14;
/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 60;
const LIMIT_NOTICE = 'Open Color Blocks to keep getting notifications.';

export interface PlanNotification {
  /** Identifies a plan and its start instant. It changes when the plan moves, and with no other edit. */
  id: string;
  triggerAtMs: number;
  title: string;
  /** Never contains the plan's note, because the lock screen displays it. */
  body: string;
  /** The deep link that a press opens. */
  url: string;
}

interface ScheduleInput {
  /** The plans of `getNotificationRange`, ordered by date and start. */
  plans: readonly Plan[];
  activities: ActivityIndex;
  /** The ids of notifications that were scheduled and whose trigger time has passed. */
  triggeredIds: ReadonlySet<string>;
  leadMin: number;
  nowMs: number;
  timeZone: string;
  uses24HourClock: boolean;
}

export interface NotificationSchedule {
  notifications: PlanNotification[];
  /** The `triggeredIds` that still match a plan. The system can deliver these late, so they are not cancelled. */
  retainedIds: string[];
}

export function getNotificationRange(today: DateString): DateRange {
  return { startDate: today, endDate: addDays(today, WINDOW_DAY_COUNT) };
}

/** If the lead time has passed, the trigger is the plan's start. */
function createNotification(
  id: string,
  plan: Plan,
  startAtMs: number,
  input: ScheduleInput,
): PlanNotification {
  const leadMin = startAtMs - input.leadMin * MS_PER_MINUTE > input.nowMs ? input.leadMin : 0;
  const timing = leadMin === 0 ? 'Starts now' : `Starts in ${leadMin} min`;
  return {
    id,
    triggerAtMs: startAtMs - leadMin * MS_PER_MINUTE,
    title: resolveActivity(input.activities, plan.activityId).name,
    body: `${timing} · ${formatTimeRange(plan, input.uses24HourClock)}`,
    url: formatDeepLink({ period: 'day', date: plan.date }),
  };
}

/** Computes one notification for each plan that has `notify` on, starts within 14 days and was not yet notified. */
export function computeNotificationSchedule(input: ScheduleInput): NotificationSchedule {
  const { plans, triggeredIds, nowMs, timeZone } = input;
  const windowEndMs = nowMs + WINDOW_DAY_COUNT * MS_PER_DAY;
  const notifications: PlanNotification[] = [];
  const retainedIds: string[] = [];

  for (const plan of plans.filter(({ notify }) => notify)) {
    const startAtMs = toInstantMs({ date: plan.date, minuteOfDay: plan.startMin }, timeZone);
    const id = `${plan.id}_${startAtMs}`;
    if (triggeredIds.has(id)) {
      retainedIds.push(id);
    } else if (startAtMs > nowMs && startAtMs <= windowEndMs) {
      if (notifications.length === MAX_PENDING_COUNT) {
        notifications.at(-1)!.body += `\n${LIMIT_NOTICE}`;
        break;
      }
      notifications.push(createNotification(id, plan, startAtMs, input));
    }
  }
  return { notifications, retainedIds };
}
