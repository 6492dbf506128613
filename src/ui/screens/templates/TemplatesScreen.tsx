
import { ListScreen } from '../../components/ListScreen';
import { LoadError } from '../../components/LoadError';
import { useViewState } from '../../hooks/useApp';
import { useTemplates } from '../../hooks/useTemplates';
import { useTemplateSheets } from '../../templates/useTemplateSheets';
import { TemplateList } from './TemplateList';

export function TemplatesScreen() {
  const { data: templates, hasFailed, retry } = useTemplates();
  const templateSheets = useTemplateSheets(useViewState('selectedDate'));

  return (
    <>
      {!templates && <ListScreen title="Templates">{hasFailed && <LoadError onRetry={retry} />}</ListScreen>}
      {templates && <TemplateList templates={templates} templateSheets={templateSheets} onEdit={() => {}} />}
      {templateSheets.sheets}
    </>
  );
}
