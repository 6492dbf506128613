import { ScrollView, View } from 'react-native';

import { createActivity, type ActivityInput } from '../../../actions/activityActions';
import { ACTIVITY_COLORS } from '../../../domain/activities';
import { getTextColor } from '../../../domain/colors';
import { ACTIVITY_MESSAGES } from '../../activityEditor/activityMessages';
import { ActivityGlyph } from '../../components/ActivityGlyph';
import { Chip } from '../../components/Chip';
import { ColorDot } from '../../components/ColorDot';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useToast } from '../../overlays/useToast';
import { SHADOWS } from '../../theme/theme';

const DEEP_WORK = { name: 'Deep work', color: ACTIVITY_COLORS.Blue, icon: 'laptop' };
const EXERCISE = { name: 'Exercise', color: ACTIVITY_COLORS.Green, icon: 'dumbbell' };
const MEALS = { name: 'Meals', color: ACTIVITY_COLORS.Sun, icon: 'utensils' };
const READING = { name: 'Reading', color: ACTIVITY_COLORS.Violet, icon: 'book-open' };

function IllustrationBlock({
  activity,
  width,
  height,
}: {
  activity: ActivityInput;
  width: number;
  height: number;
}) {
  return (
    <View
      className="justify-center rounded-block pl-2.5"
      style={{ width, height, backgroundColor: activity.color }}
    >
      <ActivityGlyph icon={activity.icon} color={getTextColor(activity.color)} size={15} />
    </View>
  );
}

/** Covers the grid until the first activity exists. */
export function FirstActivityCard() {
  const app = useApp();
  const toast = useToast();
  const { isNarrow } = useLayout();

  const createSuggestion = useSingleFlight(async (suggestion: ActivityInput) => {
    const result = await createActivity(app, suggestion);
    if (result.ok) {
      app.stores.view.setState({ selectedActivityId: result.value.id });
    } else {
      toast.showError(ACTIVITY_MESSAGES[result.error]);
    }
  });

  return (
    <View className={`absolute inset-0 ${isNarrow ? 'bg-background' : 'bg-transparent'}`}>
      <ScrollView
        contentContainerClassName={`grow justify-center py-4 pr-4 ${isNarrow ? 'pl-4' : 'pl-[58px]'}`}
      >
        <View
          className="w-full max-w-sm items-center gap-2 self-center rounded-card border border-border bg-surface px-4 py-6"
          style={SHADOWS.floating}
        >
          {!isNarrow && (
            <View aria-hidden className="mb-2 gap-1">
              <IllustrationBlock activity={EXERCISE} width={120} height={26} />
              <IllustrationBlock activity={DEEP_WORK} width={170} height={50} />
              <IllustrationBlock activity={MEALS} width={140} height={26} />
            </View>
          )}
          <Text variant="heading" role="heading" className="text-center">
            Paint your day
          </Text>
          <Text variant="label" weight="medium" tone="textMuted" className="text-center">
            Create your first activity, then drag down the grid to plan time for it.
          </Text>
          <View className="mt-2 max-w-xs flex-row flex-wrap justify-center gap-2">
            {[DEEP_WORK, EXERCISE, MEALS, READING].map((suggestion) => (
              <Chip
                key={suggestion.name}
                label={suggestion.name}
                leading={<ColorDot color={suggestion.color} />}
                onPress={() => createSuggestion(suggestion)}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
