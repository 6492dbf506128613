import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/theme';

const VARIANT_CLASSES = {
  title: 'text-[26px] font-bold',
  heading: 'text-[18px] font-bold',
  body: 'text-[16px] font-medium',
} as const;

interface TextFieldProps extends TextInputProps {
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
  ref?: Ref<TextInput>;
}

/** A themed, unframed text input. It sets no line height, which misaligns single-line input on iOS. */
export function TextField({ label, variant = 'body', className = '', ...props }: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const cursorColor = props.cursorColor ?? colors.accent;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={cursorColor}
      selectionHandleColor={cursorColor}
      // iOS colors the cursor with this prop. On Android it is an opaque highlight that would hide the text.
      selectionColor={Platform.OS === 'ios' ? cursorColor : undefined}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      {...props}
      className={`min-h-11 min-w-0 font-sans text-text ${VARIANT_CLASSES[variant]} ${className}`}
    />
  );
}
