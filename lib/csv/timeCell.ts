export interface TimeOfDay {
  secondOfDay: number;
  isUtc: boolean;
}

const TIME_PATTERN =
  /(?:^|T|,?\s+(?:at\s+)?)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*([a-z]{1,4})?\s*([+-]\d{1,2}(?::?\d{2})?)?$/i;
/** Bounds the time that the unanchored pattern can take. */
const MAX_TEXT_LENGTH = 64;
const UTC_NAME_PATTERN = /^(z|utc|gmt)$/i;
const ZERO_OFFSET_PATTERN = /^[+-][0:]+$/;

/** Splits "March 2, 2026 7:00 PM" into the date text and the time. Either part can be absent. */
export function splitTimeSuffix(text: string): { dateText: string; time: TimeOfDay | undefined } {
  const match = text.length <= MAX_TEXT_LENGTH && text.includes(':') && TIME_PATTERN.exec(text);
  if (!match) return { dateText: text, time: undefined };
  const [, hourText, minuteText, secondText = '0', meridiem, zoneName = '', offsetText] = match;
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  return {
    dateText: text.slice(0, match.index),
    time: {
      secondOfDay: getSecondOfDay(hour, Number(minuteText), Number(secondText)),
      isUtc: offsetText ? ZERO_OFFSET_PATTERN.test(offsetText) : UTC_NAME_PATTERN.test(zoneName),
    },
  };
}

export function getSecondOfDay(hour: number, minute: number, second: number): number {
  return (hour * 60 + minute) * 60 + second;
}

/** Returns undefined unless the whole text is a time. */
export function parseTimeCell(text: string): TimeOfDay | undefined {
  const { dateText, time } = splitTimeSuffix(text);
  return dateText === '' ? time : undefined;
}
