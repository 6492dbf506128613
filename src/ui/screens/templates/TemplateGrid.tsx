import {
  deleteTemplateBlock,
  moveTemplateBlock,
  paintTemplateBlock,
  resizeTemplateBlock,
  type TemplateDay,
} from '../../../actions/templateBlockActions';
import type { TemplateBlock } from '../../../domain/records';
import type { TimeRange } from '../../../domain/timeRange';
import { useApp } from '../../hooks/useApp';
import { useReportResult } from '../../overlays/useReportResult';
import { BLOCK_DELETED_MESSAGE, TEMPLATE_ERROR_MESSAGES } from '../../templates/templateMessages';
import { TimeGrid } from '../../timeGrid/TimeGrid';

interface TemplateGridProps {
  day: TemplateDay;
  blocks: readonly TemplateBlock[];
  onPressBlock(block: TemplateBlock): void;
  onPressEmpty(range: TimeRange): void;
}

/** Connects the time grid to the blocks of one day of a template. */
export function TemplateGrid({ day, blocks, onPressBlock, onPressEmpty }: TemplateGridProps) {
  const app = useApp();
  const reportResult = useReportResult(TEMPLATE_ERROR_MESSAGES);
  return (
    <TimeGrid
      blocks={blocks}
      onPaint={(activityId, stroke) => paintTemplateBlock(app, day, activityId, stroke).then(reportResult)}
      onMove={(block, startMin) => moveTemplateBlock(app, block.id, startMin).then(reportResult)}
      onResize={(block, edge, edgeMin) =>
        resizeTemplateBlock(app, block.id, edge, edgeMin).then(reportResult)
      }
      onPressBlock={onPressBlock}
      onPressEmpty={onPressEmpty}
      onDelete={async (block) =>
        reportResult(await deleteTemplateBlock(app, block.id), BLOCK_DELETED_MESSAGE)
      }
    />
  );
}
