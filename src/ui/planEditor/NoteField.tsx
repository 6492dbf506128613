import { View } from 'react-native';

import { countCharacters, MAX_NOTE_LENGTH } from '../../domain/text';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { ERROR_MESSAGES } from '../errorMessages';

const MIN_COUNTED_LENGTH = MAX_NOTE_LENGTH - 50;

/** A note that is too long is kept whole, with its message, instead of being cut off. */
export function NoteField({ value, onChange }: { value: string; onChange(note: string): void }) {
  const characterCount = countCharacters(value.trim());
  const isTooLong = characterCount > MAX_NOTE_LENGTH;
  return (
    <View className="gap-2">
      <Card className="py-3">
        <TextField
          label="Note"
          placeholder="Add a note"
          value={value}
          multiline
          textAlignVertical="top"
          className="max-h-40 px-4 py-0"
          onChangeText={onChange}
        />
        {characterCount >= MIN_COUNTED_LENGTH && (
          <Text
            variant="caption"
            tone={isTooLong ? 'danger' : 'textMuted'}
            isNumeric
            className="px-4 pt-2 text-right"
          >
            {characterCount} / {MAX_NOTE_LENGTH}
          </Text>
        )}
      </Card>
      <FieldError message={isTooLong ? ERROR_MESSAGES.noteTooLong : null} />
    </View>
  );
}
