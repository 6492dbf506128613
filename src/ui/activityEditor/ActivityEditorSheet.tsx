import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { createActivity, updateActivity } from '../../actions/activityActions';
import { pickUnusedColor } from '../../domain/activities';
import { parseColor } from '../../domain/colors';
import type { Activity } from '../../domain/records';
import { ActivitySwatch } from '../components/ActivitySwatch';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { NameCounter } from '../components/NameCounter';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { TextField } from '../components/TextField';
import { useActivities } from '../hooks/useActivities';
import { useApp } from '../hooks/useApp';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { ACTIVITY_MESSAGES } from './activityMessages';
import { ColorField } from './ColorField';
import { IconField } from './IconField';
import { useActivityRemoval } from './useActivityRemoval';

interface ActivityEditorSheetProps {
  /** Null creates an activity, which becomes the palette's selection. */
  activity: Activity | null;
  /** `createdId` is null unless an activity was created. */
  onClose(createdId: string | null): void;
}

export function ActivityEditorSheet({ activity, onClose }: ActivityEditorSheetProps) {
  const app = useApp();
  const activities = useActivities();
  const createdId = useRef<string | null>(null);
  const sheet = useSheet(() => onClose(createdId.current));
  const { setArchived, deleteOrOfferArchive } = useActivityRemoval();
  const [initial] = useState(() => activity ?? { name: '', color: pickUnusedColor(activities), icon: null });
  const [name, setName] = useState(initial.name);
  const [icon, setIcon] = useState(initial.icon);
  const [colorText, setColorText] = useState(initial.color);
  const [color, setColor] = useState(initial.color);
  const [error, setError] = useState<keyof typeof ACTIVITY_MESSAGES | null>(null);

  function changeName(text: string) {
    setName(text);
    setError(null);
  }

  function changeColor(text: string) {
    setColorText(text);
    setColor(parseColor(text) ?? color);
    setError(null);
  }

  const saveActivity = useSingleFlight(async () => {
    const input = { name, color: colorText, icon };
    const result = await (activity ? updateActivity(app, activity.id, input) : createActivity(app, input));
    if (!result.ok) {
      setError(result.error);
      if (result.error !== 'colorInvalid') {
        sheet.scrollRef.current?.scrollTo({ y: 0 });
      }
      return;
    }
    if (!activity) {
      createdId.current = result.value.id;
      app.stores.view.setState({ selectedActivityId: result.value.id });
    }
    await sheet.close();
  });

  const closeIfRemoved = async (removal: Promise<boolean>) => (await removal) && sheet.close();
  const title = activity ? 'Edit activity' : 'New activity';
  return (
    <Sheet
      sheet={sheet}
      label={title}
      isDirty={name !== initial.name || colorText !== initial.color || icon !== initial.icon}
      header={<SheetHeader title={title} onCancel={sheet.close} onConfirm={saveActivity} />}
    >
      <Card className="flex-row items-center gap-3 px-4 py-3">
        <ActivitySwatch activity={{ name, color, icon }} size={48} />
        <TextField
          label="Name"
          placeholder="Name"
          variant="heading"
          value={name}
          autoFocus={!activity}
          returnKeyType="done"
          className="flex-1"
          onChangeText={changeName}
        />
        <NameCounter name={name} />
      </Card>
      <FieldError message={error && error !== 'colorInvalid' ? ACTIVITY_MESSAGES[error] : null} />
      <ColorField
        text={colorText}
        color={color}
        error={error === 'colorInvalid' ? ACTIVITY_MESSAGES[error] : undefined}
        onChange={changeColor}
      />
      <IconField icon={icon} color={color} onChange={setIcon} />
      {activity && (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label={activity.archived ? 'Unarchive' : 'Archive'}
            icon={Archive}
            variant="secondary"
            className="grow basis-32"
            onPress={() => closeIfRemoved(setArchived(activity, !activity.archived))}
          />
          <Button
            label="Delete"
            icon={Trash}
            variant="danger"
            className="grow basis-32"
            onPress={() => closeIfRemoved(deleteOrOfferArchive(activity))}
          />
        </View>
      )}
    </Sheet>
  );
}
