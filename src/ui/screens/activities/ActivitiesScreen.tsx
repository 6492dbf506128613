import PaletteIcon from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { listActiveActivities } from '../../../domain/activities';
import type { Activity } from '../../../domain/records';
import { formatCompactDuration } from '../../../domain/timeLabels';
import { listActivityTotals } from '../../../domain/totals';
import { ActivityEditorSheet } from '../../activityEditor/ActivityEditorSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { UndoButton } from '../../components/UndoButton';
import { useActivities } from '../../hooks/useActivities';
import { useArchivedActivities } from '../../hooks/useArchivedActivities';
import { useCurrentWeekPlans } from '../../hooks/usePlans';
import { ActivityRow } from './ActivityRow';
import { SortableActivityList } from './SortableActivityList';
import { UnarchiveButton } from './UnarchiveButton';
import { WeekSidePanel } from './WeekSidePanel';

const EMPTY_TEXT = {
  title: 'No activities yet',
  message: 'An activity is a name and a color to paint your days with, such as Deep work or Exercise.',
};
const ALL_ARCHIVED_TEXT = {
  title: 'Your palette is empty',
  message: 'Add an activity, or unarchive one below.',
};

export function ActivitiesScreen() {
  const activities = useActivities();
  const activeActivities = useMemo(() => listActiveActivities(activities), [activities]);
  const archivedActivities = useArchivedActivities();
  const weekPlans = useCurrentWeekPlans();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [editor, setEditor] = useState<{ activity: Activity | null } | null>(null);

  const weekTotals = listActivityTotals(weekPlans ?? [], activities);
  const openNewActivity = () => setEditor({ activity: null });

  function formatWeekTotal(activity: Activity) {
    const total = weekTotals.find((other) => other.activity.id === activity.id);
    const duration = total ? formatCompactDuration(total.durationMin) : 'Nothing';
    return weekPlans ? `${duration} this week` : undefined;
  }

  return (
    <>
      <ListScreen
        title="Activities"
        scrollRef={scrollRef}
        sidePanel={activeActivities.length > 0 && <WeekSidePanel totals={weekPlans ? weekTotals : null} />}
        actions={
          <>
            <UndoButton />
            <IconButton icon={Plus} label="New activity" variant="primary" onPress={openNewActivity} />
          </>
        }
      >
        {activeActivities.length > 0 ? (
          <SortableActivityList
            activities={activeActivities}
            scrollRef={scrollRef}
            getDetail={formatWeekTotal}
            onPressActivity={(activity) => setEditor({ activity })}
          />
        ) : (
          <Card>
            <StatusMessage
              icon={PaletteIcon}
              {...(archivedActivities.length > 0 ? ALL_ARCHIVED_TEXT : EMPTY_TEXT)}
            >
              <Button label="+ Activity" onPress={openNewActivity} />
            </StatusMessage>
          </Card>
        )}
        {archivedActivities.length > 0 && (
          <Section title="Archived">
            <Card hasDividers>
              {archivedActivities.map((activity) => (
                <ActivityRow
                  key={activity.id}
                  activity={activity}
                  accessory={<UnarchiveButton activity={activity} />}
                  onPress={() => setEditor({ activity })}
                />
              ))}
            </Card>
          </Section>
        )}
      </ListScreen>
      {editor && <ActivityEditorSheet activity={editor.activity} onClose={() => setEditor(null)} />}
    </>
  );
}
