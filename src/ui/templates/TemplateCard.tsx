import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { TemplateWithBlocks } from '../../domain/templates';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import { ContinuationCaption } from './ContinuationCaption';
import { LayoutPreview } from './LayoutPreview';
import { formatBlockSummary } from './templateMessages';

interface TemplateCardProps {
  template: TemplateWithBlocks;
  /** Buttons at the trailing edge of the name. They replace its chevron. */
  actions?: ReactNode;
  onPress(): void;
}

export function TemplateCard({ template, actions, onPress }: TemplateCardProps) {
  const { hasLargeText } = useLayout();
  const summary = formatBlockSummary(template.blocks);
  return (
    <Card>
      {/* The press target lies beneath the content, so that `actions` are not nested in another button. */}
      <Pressable
        role="button"
        aria-label={`${template.name}, ${summary}`}
        className="absolute inset-0 active:bg-surface-muted"
        onPress={() => onPress()}
      />
      <View
        pointerEvents="box-none"
        className={`gap-2 pl-4 pr-1.5 pt-3 ${hasLargeText && actions ? '' : 'flex-row items-center'}`}
      >
        <View aria-hidden pointerEvents="none" className="min-h-11 shrink grow justify-center">
          <Text weight="bold">{template.name}</Text>
          <Text variant="caption" tone="textMuted">
            {summary}
          </Text>
        </View>
        <View pointerEvents="box-none" className="flex-row items-center justify-between">
          {actions ?? (
            <View pointerEvents="none" className="pr-1.5">
              <Icon icon={ChevronRight} tone="textMuted" size={18} />
            </View>
          )}
        </View>
      </View>
      <View pointerEvents="none" className="gap-1.5 px-4 pb-3 pt-2.5">
        <LayoutPreview layout={template} />
        <ContinuationCaption blocks={template.blocks} />
      </View>
    </Card>
  );
}
