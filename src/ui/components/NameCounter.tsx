import { countCharacters, MAX_NAME_LENGTH } from '../../domain/text';
import { COMPACT_TEXT_SCALE, Text } from './Text';

/** "7/40", in the danger color once `name` exceeds the limit. */
export function NameCounter({ name }: { name: string }) {
  const nameLength = countCharacters(name.trim());
  return (
    <Text
      variant="caption"
      tone={nameLength > MAX_NAME_LENGTH ? 'danger' : 'textMuted'}
      isNumeric
      maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
    >
      {`${nameLength}/${MAX_NAME_LENGTH}`}
    </Text>
  );
}
