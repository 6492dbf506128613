import { listBlockParts, type TemplateWithBlocks } from '../../../domain/templates';
import { listActivityTotals } from '../../../domain/totals';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useActivities } from '../../hooks/useActivities';
import { LayoutPreview } from '../../templates/LayoutPreview';
import { ActivityBreakdown } from '../period/ActivityBreakdown';

export function TemplateSidePanel({ template }: { template: TemplateWithBlocks }) {
  const activities = useActivities();
  return (
    <>
      <Section title={`Whole ${template.kind}`}>
        <Card className="px-4 pb-3 pt-4">
          <LayoutPreview layout={template} />
        </Card>
      </Section>
      <ActivityBreakdown totals={listActivityTotals(listBlockParts(template.blocks), activities)} />
    </>
  );
}
