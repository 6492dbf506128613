import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Palette from 'lucide-react-native/icons/palette';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { hasRestoredItems, type RestoreSummary } from '../../domain/backup/computeRestore';
import { formatCount } from '../../domain/countLabels';
import { formatDate } from '../../domain/dateLabels';
import { toLocalTime } from '../../domain/localTime';
import { formatTime } from '../../domain/timeLabels';
import type { TimeState } from '../../stores/timeStore';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { StatusMessage } from '../components/StatusMessage';
import { TaskRow } from '../components/TaskRow';
import { Text } from '../components/Text';

const COUNT_ROWS = [
  { key: 'planCount', label: 'Plans', icon: CalendarDays },
  { key: 'seriesCount', label: 'Repeats', icon: Repeat },
  { key: 'activityCount', label: 'Activities', icon: Palette },
  { key: 'templateCount', label: 'Templates', icon: LayoutTemplate },
] as const;

interface RestorePreviewProps {
  sourceName: string;
  createdAtMs: number;
  summary: RestoreSummary;
  effectMessage: string;
  /** Null unless the restore is in progress. */
  restoreFraction: number | null;
  time: TimeState;
}

export function RestorePreview({
  sourceName,
  createdAtMs,
  summary,
  effectMessage,
  restoreFraction,
  time,
}: RestorePreviewProps) {
  const isRestoring = restoreFraction !== null;
  const { date, minuteOfDay } = toLocalTime(createdAtMs, time.timeZone);
  return (
    <>
      <Card hasDividers>
        <TaskRow
          icon={FileClock}
          label={`${formatDate(date, time.today)} at ${formatTime(minuteOfDay, time.uses24HourClock)}`}
          detail={isRestoring ? 'Restoring…' : sourceName}
          isRunning={isRestoring}
          progress={restoreFraction ? { label: 'Restoring', fraction: restoreFraction } : null}
        />
        {summary.skippedPlanCount > 0 && (
          <Row
            icon={TriangleAlert}
            label={`${formatCount(summary.skippedPlanCount, 'plan')} will be skipped due to overlap`}
            detail="You have other plans at that time."
          />
        )}
      </Card>
      {hasRestoredItems(summary) ? (
        <Section title="What comes back" footer={effectMessage}>
          <Card hasDividers>
            {COUNT_ROWS.filter(({ key }) => summary[key] > 0).map(({ key, label, icon }) => (
              <Row
                key={key}
                icon={icon}
                label={label}
                accessory={
                  <Text weight="bold" isNumeric>
                    {summary[key].toLocaleString('en-US')}
                  </Text>
                }
              />
            ))}
          </Card>
        </Section>
      ) : (
        <StatusMessage
          icon={CircleCheck}
          title="Nothing to restore"
          message={`Everything ${summary.skippedPlanCount > 0 ? 'else ' : ''}in this backup is already here.`}
        />
      )}
    </>
  );
}
