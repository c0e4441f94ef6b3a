import { formatClockTime, weekdays, type OpeningHours } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Select, SwitchRow, layout, useLargeText } from '../../elements';
import { styles } from './OpeningHoursStyle';

export type Span = Pick<OpeningHours[number], 'opens' | 'closes'>;

const optionOf = (value: string): { value: string; label: string } => ({
  value,
  label: formatClockTime(value),
});

const halfHours = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
)
  .flatMap(hour => [`${hour}:00`, `${hour}:30`])
  .map(optionOf);

function TimeSelect(props: {
  label: string;
  value: string;
  onChange(time: string): void;
}): ReactElement {
  const listed = halfHours.some(({ value }) => value === props.value);
  return (
    <Select
      {...props}
      options={listed ? halfHours : [optionOf(props.value), ...halfHours]}
      style={!useLargeText() && layout.fill}
    />
  );
}

function describe(span?: Span): string {
  if (!span) {
    return 'Closed';
  }
  if (span.opens === span.closes) {
    return 'Open for 24 hours';
  }
  const pastMidnight = span.closes < span.opens && span.closes !== '00:00';
  return pastMidnight ? 'Open into the next day' : 'Open';
}

interface DayHoursProps {
  weekday: number;
  /** Undefined on a day that the store is closed. */
  span?: Span;
  onToggle(open: boolean): void;
  onChange(span: Span): void;
}

export function DayHours({
  weekday,
  span,
  onToggle,
  onChange,
}: DayHoursProps): ReactElement {
  const large = useLargeText();
  const name = weekdays[weekday] ?? '';
  return (
    <View role="group" aria-label={name}>
      <SwitchRow
        title={name}
        detail={describe(span)}
        value={span !== undefined}
        onChange={onToggle}
      />
      {span && (
        <View style={[styles.times, large && styles.stacked]}>
          <TimeSelect
            label="Opens"
            value={span.opens}
            onChange={opens => onChange({ ...span, opens })}
          />
          <TimeSelect
            label="Closes"
            value={span.closes}
            onChange={closes => onChange({ ...span, closes })}
          />
        </View>
      )}
    </View>
  );
}
