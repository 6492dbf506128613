import { useMemo, useState } from 'react';

import { applyLayout } from '../../actions/templateActions';
import { resolveTarget } from '../../domain/applyTargets';
import type { DateString } from '../../domain/dates';
import type { LayoutSource, TemplateKind } from '../../domain/templates';
import { DatePickerSheet } from '../components/DatePickerSheet';
import { FieldError } from '../components/FieldError';
import { SegmentedControl } from '../components/SegmentedControl';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { useApp, useSetting } from '../hooks/useApp';
import { useSourceLayout } from '../hooks/useTemplates';
import { useToast } from '../overlays/useToast';
import { useRevealError } from '../planEditor/useRevealError';
import { useRequirePro } from '../pro/useRequirePro';
import { ApplyPreviewCard } from './ApplyPreviewCard';
import { IntervalFields, type IntervalDateField } from './IntervalFields';
import { PickedDatesField } from './PickedDatesField';
import { createTargetForm, getIntervalRange, toApplyTarget, type TargetForm } from './targetForm';
import { showPlacementToast, TEMPLATE_ERROR_MESSAGES, type TemplateError } from './templateMessages';

export interface ApplyRequest {
  /** A template, or the day or week to copy. */
  source: LayoutSource;
  kind: TemplateKind;
  /** The template's name, or the title of the day or week. */
  name: string;
  /** The date that the calendar opens on. */
  date: DateString;
}

export function ApplySheet({ request, onClose }: { request: ApplyRequest; onClose(): void }) {
  const { source, kind, name, date } = request;
  const app = useApp();
  const toast = useToast();
  const requirePro = useRequirePro();
  const sheet = useSheet(onClose);
  const revealError = useRevealError(sheet);
  const weekStart = useSetting('weekStart');
  const layout = useSourceLayout(source).data;
  const isCopy = source.type === 'period';
  const [initialForm] = useState(() => createTargetForm(kind, date, weekStart, isCopy));
  const [form, setForm] = useState(initialForm);
  const [month, setMonth] = useState(date);
  const [pickedField, setPickedField] = useState<IntervalDateField | null>(null);
  const [submitError, setSubmitError] = useState<TemplateError | null>(null);

  const target = useMemo(() => resolveTarget(kind, toApplyTarget(form), weekStart), [kind, form, weekStart]);
  // An empty selection is the normal starting point, so it is reported only after Apply.
  const targetError = target.ok || (target.error === 'noDates' && submitError === null) ? null : target.error;
  const otherError = submitError === targetError ? null : submitError;
  const sourceError = layout?.blocks.length === 0 ? 'layoutEmpty' : otherError;

  function changeForm(changes: Partial<TargetForm>) {
    setForm((previousForm) => ({ ...previousForm, ...changes }));
    setSubmitError(null);
  }

  async function applySource() {
    if (!(await requirePro())) {
      return;
    }
    const result = await applyLayout(app, source, toApplyTarget(form));
    if (result.ok) {
      await sheet.close();
      showPlacementToast(toast, result.value);
      return;
    }
    setSubmitError(result.error);
    // The interval fields and their errors are at the end of the sheet; every other error is near its top.
    revealError(form.type === 'interval' && result.error === targetError ? 'bottom' : 'top');
  }

  const confirmLabel = isCopy ? 'Copy' : 'Apply';
  const title = `${confirmLabel} ${kind}`;
  return (
    <>
      <Sheet
        sheet={sheet}
        label={title}
        isDirty={JSON.stringify(form) !== JSON.stringify(initialForm)}
        header={
          <SheetHeader
            title={title}
            confirmLabel={confirmLabel}
            onCancel={sheet.close}
            onConfirm={applySource}
          />
        }
      >
        <ApplyPreviewCard name={name} layout={layout} target={target.ok ? target.value : null} />
        <FieldError message={sourceError && TEMPLATE_ERROR_MESSAGES[sourceError]} />
        <SegmentedControl<TargetForm['type']>
          label="Apply to"
          options={[
            { value: 'dates', label: kind === 'day' ? 'Pick dates' : 'Pick weeks' },
            { value: 'interval', label: 'Until a date' },
          ]}
          value={form.type}
          onChange={(type) => changeForm({ type })}
        />
        {form.type === 'dates' ? (
          <PickedDatesField
            kind={kind}
            dates={form.dates}
            month={month}
            errorMessage={targetError && TEMPLATE_ERROR_MESSAGES[targetError]}
            onChangeMonth={setMonth}
            onChange={(dates) => changeForm({ dates })}
          />
        ) : (
          <IntervalFields
            kind={kind}
            form={form}
            targetDates={target.ok ? target.value.dates : []}
            error={targetError}
            onChange={changeForm}
            onPickDate={setPickedField}
          />
        )}
      </Sheet>
      {pickedField && (
        <DatePickerSheet
          title={pickedField === 'start' ? 'From' : 'Until'}
          date={getIntervalRange(form)[pickedField === 'start' ? 'startDate' : 'endDate']}
          onPick={(pickedDate) => changeForm({ [pickedField]: { type: 'date', date: pickedDate } })}
          onClose={() => setPickedField(null)}
        />
      )}
    </>
  );
}
