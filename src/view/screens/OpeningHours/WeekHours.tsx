import type { OpeningHours } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { Button, Card } from '../../elements';
import { DayHours, type Span } from './DayHours';
import { styles } from './OpeningHoursStyle';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
const WEEK = [...MONDAY_TO_SATURDAY, 0];
const MARKET_DAY: Span = { opens: '08:00', closes: '18:00' };

export const SUGGESTED_HOURS: OpeningHours = MONDAY_TO_SATURDAY.map(
  weekday => ({
    weekday,
    ...MARKET_DAY,
  }),
);

export function WeekHours({
  hours,
  onChange,
}: {
  hours: OpeningHours;
  onChange(hours: OpeningHours): void;
}): ReactElement[] {
  const spanOn = (day: number): OpeningHours[number] | undefined =>
    hours.find(({ weekday }) => weekday === day);
  const first = WEEK.map(spanOn).find(Boolean);
  const { opens, closes } = first ?? MARKET_DAY;
  const varies = hours.some(
    day => day.opens !== opens || day.closes !== closes,
  );

  function setDay(changed: number, span?: Span): void {
    onChange(
      WEEK.flatMap(weekday => {
        const kept = weekday === changed ? span : spanOn(weekday);
        return kept ? { ...kept, weekday } : [];
      }),
    );
  }

  return WEEK.map(weekday => (
    <Card key={weekday} style={styles.day}>
      <DayHours
        weekday={weekday}
        span={spanOn(weekday)}
        onToggle={open => setDay(weekday, open ? { opens, closes } : undefined)}
        onChange={span => setDay(weekday, span)}
      />
      {varies && weekday === first?.weekday && (
        <Button
          kind="plain"
          size="small"
          icon="copy"
          label="Use on every open day"
          onPress={() =>
            onChange(hours.map(day => ({ ...day, opens, closes })))
          }
          style={styles.copy}
        />
      )}
    </Card>
  ));
}
