import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { IconCircle } from '@/components/ui/IconCircle';
import { PickerField } from '@/components/ui/PickerField';
import { useLocale } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';
import { formatTime } from '@/lib/format/dateFormat';
import { getNextOccurrence, WEEKDAY_NAMES, type ReminderSchedule } from '@/lib/reminder/reminder';

import { describeNextOccurrence } from './reminderText';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: String(index + 1),
  label: `Every ${name}`,
}));

interface ScheduleCardProps {
  schedule: ReminderSchedule;
  isActive: boolean;
  onChange: (changes: Partial<ReminderSchedule>) => void;
}

export function ScheduleCard({ schedule, isActive, onChange }: ScheduleCardProps): ReactNode {
  const locale = useLocale();
  const { currentTime } = useStore(useStores().clockStore);
  const timeText = formatTime(schedule, locale);
  return (
    <Card>
      <View className="items-center py-2">
        <IconCircle
          size="medium"
          icon={isActive ? 'notifications' : 'notifications-off-outline'}
          tone={isActive ? 'accent' : 'neutral'}
        />
        <AppText variant="display" color={isActive ? 'primary' : 'muted'} className="mt-2">
          {timeText}
        </AppText>
        <AppText color="secondary" className="text-center">
          {isActive
            ? describeNextOccurrence(schedule, currentTime, locale)
            : 'No reminder is scheduled'}
        </AppText>
      </View>
      <PickerField
        label="Weekday"
        icon="calendar-outline"
        options={WEEKDAY_OPTIONS}
        value={String(schedule.weekday)}
        onChange={(weekday) => onChange({ weekday: Number(weekday) })}
      />
      <DateTimeField
        label="Time"
        icon="time-outline"
        valueText={`At ${timeText}`}
        request={{ mode: 'time', value: getNextOccurrence(schedule, currentTime) }}
        onChange={(time) => onChange({ hour: time.getHours(), minute: time.getMinutes() })}
      />
    </Card>
  );
}
