import { useState } from 'react';

import { listActiveActivities } from '../../domain/activities';
import type { Plan } from '../../domain/records';
import { ActivityEditorSheet } from '../activityEditor/ActivityEditorSheet';
import { useActivities } from '../hooks/useActivities';
import { RunningLateSheet } from '../runningLate/RunningLateSheet';
import { PlanFormSheet } from './PlanFormSheet';
import type { PlanEditorTarget } from './usePlanEditor';

export type { PlanEditorTarget };

type EditorStep = { kind: 'firstActivity' | 'form' } | { kind: 'runningLate'; plan: Plan };

interface PlanEditorSheetProps {
  target: PlanEditorTarget;
  onClose(): void;
}

/** Presents the plan form. The activity editor precedes it if no activity exists; Running late can follow it. */
export function PlanEditorSheet({ target, onClose }: PlanEditorSheetProps) {
  const hasActivities = listActiveActivities(useActivities()).length > 0;
  const [step, setStep] = useState<EditorStep>({
    kind: target.kind === 'new' && !hasActivities ? 'firstActivity' : 'form',
  });

  switch (step.kind) {
    case 'firstActivity':
      return (
        <ActivityEditorSheet
          activity={null}
          onClose={(createdId) => (createdId ? setStep({ kind: 'form' }) : onClose())}
        />
      );
    case 'form':
      return (
        <PlanFormSheet
          target={target}
          onClose={(plan) => (plan ? setStep({ kind: 'runningLate', plan }) : onClose())}
        />
      );
    case 'runningLate':
      return <RunningLateSheet date={step.plan.date} firstPlanId={step.plan.id} onClose={onClose} />;
  }
}
