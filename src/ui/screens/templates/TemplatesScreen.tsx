import { useState } from 'react';

import { ListScreen } from '../../components/ListScreen';
import { LoadError } from '../../components/LoadError';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { useViewState } from '../../hooks/useApp';
import { useTemplates } from '../../hooks/useTemplates';
import { useRequirePro } from '../../pro/useRequirePro';
import { useTemplateSheets } from '../../templates/useTemplateSheets';
import { BlockSheet } from './BlockSheet';
import { CopyWeekdaySheet } from './CopyWeekdaySheet';
import { TemplateEditor, type EditorSheet } from './TemplateEditor';
import { TemplateList } from './TemplateList';

export function TemplatesScreen() {
  const requirePro = useRequirePro();
  const { data: templates, hasFailed, retry } = useTemplates();
  const templateSheets = useTemplateSheets(useViewState('selectedDate'));
  const [editedId, setEditedId] = useState<string | null>(null);
  // Held here, so that an open sheet stays mounted if sync deletes the edited template.
  const [editorSheet, setEditorSheet] = useState<EditorSheet | null>(null);
  const editedTemplate = templates?.find(({ id }) => id === editedId);
  const closeEditorSheet = () => setEditorSheet(null);

  async function openEditor(templateId: string) {
    if (await requirePro()) {
      setEditedId(templateId);
    }
  }

  return (
    <>
      {!templates && (
        <ListScreen title="Templates">
          {hasFailed ? (
            <LoadError subject="templates" onRetry={retry} />
          ) : (
            <LoadingIndicator label="Loading templates" />
          )}
        </ListScreen>
      )}
      {templates && !editedTemplate && (
        <TemplateList templates={templates} templateSheets={templateSheets} onEdit={openEditor} />
      )}
      {editedTemplate && (
        <TemplateEditor
          template={editedTemplate}
          templateSheets={templateSheets}
          onOpenSheet={setEditorSheet}
          onEdit={setEditedId}
          onClose={() => setEditedId(null)}
        />
      )}
      {editorSheet?.type === 'block' && (
        <BlockSheet
          target={editorSheet.target}
          continuation={
            editedTemplate?.blocks.find(({ id }) => id === editorSheet.target.blockId)?.continuation
          }
          onClose={closeEditorSheet}
        />
      )}
      {editorSheet?.type === 'copyWeekday' && (
        <CopyWeekdaySheet day={editorSheet.day} onClose={closeEditorSheet} />
      )}
      {templateSheets.sheets}
    </>
  );
}
