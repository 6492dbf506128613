import { useStore } from 'zustand';

import { movePlan, paintPlan, resizePlan } from '../../../actions/gridActions';
import type { DateString } from '../../../domain/dates';
import type { PaintStroke } from '../../../domain/dragRanges';
import type { Plan } from '../../../domain/records';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useApp } from '../../hooks/useApp';
import { useReportResult } from '../../overlays/useReportResult';
import type { PlanEditorTarget } from '../../planEditor/PlanEditorSheet';
import { useDeletePlan } from '../../planEditor/useDeletePlan';
import { TimeGrid } from '../../timeGrid/TimeGrid';
import { useTimeJumpCount } from './useTimeJumpCount';

interface DayGridProps {
  date: DateString;
  plans: readonly Plan[];
  onOpenEditor(target: PlanEditorTarget): void;
}

/** Connects the time grid to the plans of `date`. */
export function DayGrid({ date, plans, onOpenEditor }: DayGridProps) {
  const app = useApp();
  const reportResult = useReportResult(ERROR_MESSAGES);
  const deletePlan = useDeletePlan();
  const nowMin = useStore(app.stores.time, (time) => (time.today === date ? time.nowMin : undefined));
  const timeJumpCount = useTimeJumpCount(nowMin);

  async function paintStroke(activityId: string, stroke: PaintStroke) {
    const isStored = reportResult(await paintPlan(app, date, activityId, stroke));
    if (isStored && !app.stores.settings.getState().hasSeenPaintHint) {
      app.stores.settings.setState({ hasSeenPaintHint: true });
    }
    return isStored;
  }

  return (
    <TimeGrid
      // A new grid opens at the current time.
      key={timeJumpCount}
      blocks={plans}
      nowMin={nowMin}
      onPaint={paintStroke}
      onMove={(plan, startMin) => movePlan(app, plan.id, startMin).then(reportResult)}
      onResize={(plan, edge, edgeMin) => resizePlan(app, plan.id, edge, edgeMin).then(reportResult)}
      onPressBlock={(plan) => onOpenEditor({ kind: 'existing', plan })}
      onPressEmpty={(range) => onOpenEditor({ kind: 'new', date, range })}
      onDelete={deletePlan}
    />
  );
}
