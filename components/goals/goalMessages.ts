import type { Message } from '@/components/ui/InfoRow';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/format/dateFormat';
import { formatWeeklyRate } from '@/lib/format/measurementFormat';
import {
  MIN_FORECAST_DAY_COUNT,
  MIN_FORECAST_SPAN_DAYS,
  type Forecast,
} from '@/lib/goals/forecast';
import type { GoalProgress } from '@/lib/goals/goalProgress';
import type { DeviceLocale } from '@/lib/locale/locale';
import { convertToMetric, type WeightUnit } from '@/lib/units/units';

const FAST_WEEKLY_RATE_KG = 1;

const NO_FORECAST_REASONS: Record<Exclude<Forecast['status'], 'projected'>, string> = {
  tooFewEntries: `It needs recent entries on ${MIN_FORECAST_DAY_COUNT} days, over at least ${MIN_FORECAST_SPAN_DAYS / 7} weeks.`,
  noRecentEntries: 'Your last entry is too long ago to project from.',
  noClearDirection: 'Your recent entries don’t point clearly up or down.',
  movingAway: 'Your recent entries aren’t moving toward the target.',
  tooDistant: 'At your recent pace, the target is over two years away.',
};

export const GOAL_STATUS_MESSAGES: Record<
  Exclude<GoalProgress['status'], 'inProgress'>,
  Message
> = {
  reached: {
    icon: 'flag-outline',
    title: 'Target reached',
    description: 'Edit the goal to choose a new target, or remove it.',
  },
  maintaining: {
    icon: 'reorder-two-outline',
    title: 'Holding steady',
    description: 'Your trend is close to the weight you want to keep.',
  },
  offTarget: {
    icon: 'swap-vertical-outline',
    tone: 'neutral',
    title: 'Away from your target',
    description: 'Your trend has moved from the weight you want to keep.',
  },
};

export function describeForecast(
  forecast: Forecast,
  unit: WeightUnit,
  currentDate: CalendarDate,
  locale: DeviceLocale,
): Message {
  if (forecast.status !== 'projected') {
    return {
      icon: 'navigate-outline',
      tone: 'neutral',
      title: 'No forecast yet',
      description: NO_FORECAST_REASONS[forecast.status],
    };
  }
  const { min, max } = forecast.months;
  const style = max.slice(0, 4) === currentDate.slice(0, 4) ? 'month' : 'monthYear';
  return {
    icon: 'navigate-outline',
    title: `Between ${formatDate(`${min}-01`, style, locale)} and ${formatDate(`${max}-01`, style, locale)}`,
    description: `If your pace of ${formatWeeklyRate(forecast.weeklyRateKg, unit, locale)} holds.`,
  };
}

/** Returns null if weight remains to go and the goal has no target date. */
export function describeRequiredRate(
  { remainingDays, remainingDisplayValue }: GoalProgress,
  unit: WeightUnit,
  locale: DeviceLocale,
): Message | null {
  if (remainingDisplayValue === 0) {
    return {
      icon: 'flag-outline',
      title: 'Latest entry is at the target',
      description: 'It counts as reached once your trend gets there too.',
    };
  }
  if (remainingDays === null) return null;
  if (remainingDays <= 0) {
    return {
      icon: 'calendar-outline',
      tone: 'neutral',
      title: remainingDays === 0 ? 'The target date is today' : 'The target date has passed',
      description: 'Choose a new date, or carry on without one.',
    };
  }
  const requiredRateKg = (7 * convertToMetric(remainingDisplayValue, unit)) / remainingDays;
  const cautionText =
    requiredRateKg > FAST_WEEKLY_RATE_KG ? ' That is fast, so talk to a professional first.' : '';
  return {
    icon: 'calendar-outline',
    title: formatWeeklyRate(requiredRateKg, unit, locale),
    description: `The pace that meets your target date.${cautionText}`,
  };
}
