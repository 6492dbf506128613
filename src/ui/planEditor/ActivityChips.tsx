import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { listActiveActivities, resolveActivity } from '../../domain/activities';
import { getTextColor } from '../../domain/colors';
import { ActivityGlyph } from '../components/ActivityGlyph';
import { Chip } from '../components/Chip';
import { ColorDot } from '../components/ColorDot';
import { Icon } from '../components/Icon';
import { useActivities } from '../hooks/useActivities';

interface ActivityChipsProps {
  activityId: string;
  onChange(activityId: string): void;
  onAdd(): void;
}

/** A row of the active activities. The initial one comes first, also if it is archived, so it is in view. */
export function ActivityChips({ activityId, onChange, onAdd }: ActivityChipsProps) {
  const activities = useActivities();
  const [initialId] = useState(activityId);
  const options = [
    resolveActivity(activities, initialId),
    ...listActiveActivities(activities).filter(({ id }) => id !== initialId),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      <View role="radiogroup" aria-label="Activity" className="flex-row gap-2">
        {options.map(({ id, name, color, icon }) => (
          <Chip
            key={id}
            label={name}
            leading={
              id === activityId ? (
                <ActivityGlyph icon={icon} color={getTextColor(color)} size={16} />
              ) : (
                <ColorDot color={color} />
              )
            }
            isSelected={id === activityId}
            selectedColor={color}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
      <Chip label="New activity" leading={<Icon icon={Plus} tone="accent" size={16} />} onPress={onAdd} />
    </ScrollView>
  );
}
