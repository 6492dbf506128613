import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import type { Activity } from '../../domain/records';
import { ActivitySwatch } from '../components/ActivitySwatch';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { NameCounter } from '../components/NameCounter';
import { Sheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { TextField } from '../components/TextField';
import { ACTIVITY_MESSAGES } from './activityMessages';
import { ColorField } from './ColorField';
import { CustomColorSheet } from './CustomColorSheet';
import { IconField } from './IconField';
import { useActivityEditor } from './useActivityEditor';

interface ActivityEditorSheetProps {
  /** Null creates an activity, which becomes the palette's selection. */
  activity: Activity | null;
  /** `selectedId` is the activity that was created, or unarchived instead of being created; otherwise null. */
  onClose(selectedId: string | null): void;
}

export function ActivityEditorSheet({ activity, onClose }: ActivityEditorSheetProps) {
  const editor = useActivityEditor(activity, onClose);
  const { sheet, form, error, updateForm, isArchived } = editor;
  const [isCustomColorOpen, setIsCustomColorOpen] = useState(false);

  const title = activity ? 'Edit activity' : 'New activity';
  return (
    <>
      <Sheet
        sheet={sheet}
        label={title}
        isDirty={editor.isDirty}
        header={<SheetHeader title={title} onCancel={sheet.close} onConfirm={editor.saveForm} />}
      >
        <Card className="flex-row items-center gap-3 px-4 py-3">
          <ActivitySwatch activity={form} size={48} />
          <TextField
            label="Name"
            placeholder="Name"
            variant="heading"
            value={form.name}
            autoFocus={!activity}
            returnKeyType="done"
            className="flex-1"
            onChangeText={(name) => updateForm({ name })}
          />
          <NameCounter name={form.name} />
        </Card>
        <FieldError message={error && ACTIVITY_MESSAGES[error]} />
        {error === 'nameArchived' && !activity && (
          <Button
            label="Unarchive it"
            icon={ArchiveRestore}
            variant="tonal"
            onPress={editor.unarchiveDuplicate}
          />
        )}
        <ColorField
          color={form.color}
          onChange={(color) => updateForm({ color })}
          onPressCustom={() => setIsCustomColorOpen(true)}
        />
        <IconField icon={form.icon} color={form.color} onChange={(icon) => updateForm({ icon })} />
        {activity && (
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label={isArchived ? 'Unarchive' : 'Archive'}
              icon={isArchived ? ArchiveRestore : Archive}
              variant="secondary"
              className="grow basis-32"
              onPress={() => editor.toggleArchived(activity)}
            />
            <Button
              label="Delete"
              icon={Trash}
              variant="danger"
              className="grow basis-32"
              onPress={() => editor.deleteOrOfferArchive(activity)}
            />
          </View>
        )}
      </Sheet>
      {isCustomColorOpen && (
        <CustomColorSheet
          activity={form}
          onPick={(color) => updateForm({ color })}
          onClose={() => setIsCustomColorOpen(false)}
        />
      )}
    </>
  );
}
