import {
  moveTemplateBlock,
  paintTemplateBlock,
  resizeTemplateBlock,
  type TemplateDay,
} from '../../../actions/templateBlockActions';
import type { TemplateBlock } from '../../../domain/records';
import type { Result } from '../../../domain/result';
import type { TimeRange } from '../../../domain/timeRange';
import { useApp } from '../../hooks/useApp';
import { useToast } from '../../overlays/useToast';
import { TEMPLATE_ERROR_MESSAGES, type TemplateError } from '../../templates/templateMessages';
import { TimeGrid } from '../../timeGrid/TimeGrid';
import { useDeleteBlock } from './useDeleteBlock';

interface TemplateGridProps {
  day: TemplateDay;
  blocks: readonly TemplateBlock[];
  onPressBlock(block: TemplateBlock): void;
  onPressEmpty(range: TimeRange): void;
}

/** Connects the time grid to the blocks of one day of a template. */
export function TemplateGrid({ day, blocks, onPressBlock, onPressEmpty }: TemplateGridProps) {
  const app = useApp();
  const toast = useToast();
  const deleteBlock = useDeleteBlock();

  function reportResult(result: Result<unknown, TemplateError>): boolean {
    if (!result.ok) {
      toast.showError(TEMPLATE_ERROR_MESSAGES[result.error]);
    }
    return result.ok;
  }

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
      onDelete={(block) => deleteBlock(block.id)}
    />
  );
}
