import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Pressable, View } from 'react-native';

import type { TemplateWithBlocks } from '../../../domain/templates';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { MenuButton, type MenuItem } from '../../components/MenuButton';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import { UndoButton } from '../../components/UndoButton';
import { formatBlockSummary } from '../../templates/templateMessages';

/** A longer name does not fit one line of title text on a phone. */
const MAX_TITLE_LENGTH = 16;

interface TemplateEditorHeaderProps {
  template: TemplateWithBlocks;
  menuItems: readonly MenuItem[];
  onApply(): void;
  onClose(): void;
}

export function TemplateEditorHeader({ template, menuItems, onApply, onClose }: TemplateEditorHeaderProps) {
  const isLongName = template.name.length > MAX_TITLE_LENGTH;
  const summary =
    template.blocks.length === 0
      ? 'Pick an activity, then drag on the grid'
      : formatBlockSummary(template.blocks);
  return (
    <View>
      <View className="flex-row items-center px-2 pt-1">
        <Pressable
          role="button"
          aria-label="Back to templates"
          className="mr-auto h-11 flex-row items-center pl-1 pr-3 active:opacity-60"
          onPress={() => onClose()}
        >
          <Icon icon={ChevronLeft} tone="accent" size={24} />
          <Text weight="semibold" tone="accent" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
            Templates
          </Text>
        </Pressable>
        <UndoButton />
        <MenuButton title={template.name} items={menuItems} />
      </View>
      <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-0.5">
        <View className="flex-1">
          <Text
            variant={isLongName ? 'heading' : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
          >
            {template.name}
          </Text>
          <Text
            variant="label"
            weight="medium"
            tone="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          >
            {summary}
          </Text>
        </View>
        {template.blocks.length > 0 && <Button label="Apply" size="pill" onPress={onApply} />}
      </View>
    </View>
  );
}
