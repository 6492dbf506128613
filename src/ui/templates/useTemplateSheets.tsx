import { useState, type ReactNode } from 'react';

import { createTemplate, renameTemplate } from '../../actions/templateActions';
import { formatMonthDay, getWeekdayName } from '../../domain/dateLabels';
import { getWeekday, type DateString } from '../../domain/dates';
import { getPeriodRange } from '../../domain/periods';
import type { Template } from '../../domain/records';
import type { LayoutSource, TemplateKind } from '../../domain/templates';
import { isWithinLength, MAX_NAME_LENGTH } from '../../domain/text';
import { useApp, useSetting, useTime } from '../hooks/useApp';
import { useToast } from '../overlays/useToast';
import { useRequirePro } from '../pro/useRequirePro';
import { formatPeriodTitle } from '../screens/period/periodLabels';
import { ApplySheet, type ApplyRequest } from './ApplySheet';
import { TemplateNameSheet, type NameRequest } from './TemplateNameSheet';
import { TemplatePickerSheet } from './TemplatePickerSheet';

type OpenSheet =
  | { type: 'apply'; request: ApplyRequest }
  | { type: 'name'; request: NameRequest }
  | { type: 'picker'; kind: TemplateKind };

/** Each `open…` function presents the paywall first if Pro is locked, and continues after a purchase. */
export interface TemplateSheets {
  openCopy(kind: TemplateKind): void;
  openSave(kind: TemplateKind): void;
  openPicker(kind: TemplateKind): void;
  openApply(template: Template): void;
  openCreate(kind: TemplateKind, onCreated: (templateId: string) => void): void;
  openRename(template: Template): void;
  openDuplicate(template: Template, onCreated?: (templateId: string) => void): void;
  /** The screen must render this. */
  sheets: ReactNode;
}

/** `date` selects the day or week that is saved or copied, and the initial target of a template. */
export function useTemplateSheets(date: DateString): TemplateSheets {
  const app = useApp();
  const toast = useToast();
  const requirePro = useRequirePro();
  const today = useTime('today');
  const weekStart = useSetting('weekStart');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  async function openSheet(nextSheet: OpenSheet) {
    if (await requirePro()) {
      setSheet(nextSheet);
    }
  }

  const closeSheet = () => setSheet(null);
  const getTitle = (kind: TemplateKind) =>
    formatPeriodTitle(kind, getPeriodRange(kind, date, weekStart), today);

  function openNewTemplate(source: LayoutSource, request: Omit<NameRequest, 'source' | 'saveName'>) {
    openSheet({
      type: 'name',
      request: { ...request, source, saveName: (name) => createTemplate(app, name, source) },
    });
  }

  function openCopy(kind: TemplateKind) {
    openSheet({
      type: 'apply',
      request: { source: { type: 'period', kind, date }, kind, name: getTitle(kind), date },
    });
  }

  function openApply({ id, kind, name }: Template) {
    openSheet({ type: 'apply', request: { source: { type: 'template', templateId: id }, kind, name, date } });
  }

  function openSave(kind: TemplateKind) {
    const { startDate } = getPeriodRange(kind, date, weekStart);
    openNewTemplate(
      { type: 'period', kind, date },
      {
        title: 'Save as template',
        initialName:
          kind === 'day' ? getWeekdayName(getWeekday(date)) : `Week of ${formatMonthDay(startDate)}`,
        hint: `Saves the plans of ${getTitle(kind)}, with their notes.`,
        onSaved: () => toast.showWithUndo('Template saved'),
      },
    );
  }

  function openCreate(kind: TemplateKind, onCreated: (templateId: string) => void) {
    openNewTemplate(
      { type: 'empty', kind },
      {
        title: `New ${kind} template`,
        initialName: '',
        hint: 'Name it now, then paint its blocks.',
        onSaved: onCreated,
      },
    );
  }

  function openDuplicate(template: Template, onCreated?: (templateId: string) => void) {
    const copyName = `${template.name} copy`;
    openNewTemplate(
      { type: 'template', templateId: template.id },
      {
        title: 'Duplicate template',
        initialName: isWithinLength(copyName, MAX_NAME_LENGTH) ? copyName : template.name,
        onSaved: (templateId) => {
          toast.showWithUndo('Template duplicated');
          onCreated?.(templateId);
        },
      },
    );
  }

  function openRename({ id, name: initialName }: Template) {
    const saveName = (name: string) => renameTemplate(app, id, name);
    const source = { type: 'template', templateId: id } as const;
    openSheet({ type: 'name', request: { title: 'Rename template', initialName, source, saveName } });
  }

  return {
    openCopy,
    openSave,
    openPicker: (kind) => openSheet({ type: 'picker', kind }),
    openApply,
    openCreate,
    openRename,
    openDuplicate,
    sheets: (
      <>
        {sheet?.type === 'apply' && <ApplySheet request={sheet.request} onClose={closeSheet} />}
        {sheet?.type === 'name' && <TemplateNameSheet request={sheet.request} onClose={closeSheet} />}
        {sheet?.type === 'picker' && (
          <TemplatePickerSheet kind={sheet.kind} onPick={openApply} onClose={closeSheet} />
        )}
      </>
    ),
  };
}
