import { shopWords } from '@rumfa/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Select } from '../../elements';
import { bookingDays, bookingTimes } from './bookingSlots';
import type { DetailsForm } from './useCheckout';

const NO_DATE = { value: 'none', label: 'Agree it with the seller' };

/** Holds `2027-03-05T14:30`. With a day but no time yet, the schema refuses it. */
export function BookingField({
  control,
}: Pick<DetailsForm, 'control'>): ReactElement {
  const { field, fieldState } = useController({ control, name: 'bookedFor' });
  const [day, time] = field.value?.split('T') ?? [];
  const [days] = useState(() => [NO_DATE, ...bookingDays(Date.now())]);
  const times = useMemo(
    () => (day ? bookingTimes(day, Date.now()) : []),
    [day],
  );

  function chooseDay(chosen: string): void {
    const stillOffered = bookingTimes(chosen, Date.now()).find(
      ({ value }) => value === time,
    );
    field.onChange(
      chosen === NO_DATE.value
        ? null
        : `${chosen}T${stillOffered?.value ?? ''}`,
    );
  }

  return (
    <>
      <Select
        label="Date (optional)"
        options={days}
        value={day ?? NO_DATE.value}
        onChange={chooseDay}
      />
      {day !== undefined && (
        <Select
          label="Time"
          placeholder="Choose a time"
          hint={shopWords.bookingHint}
          problem={fieldState.error?.message}
          options={times}
          value={time}
          onChange={chosen => field.onChange(`${day}T${chosen}`)}
        />
      )}
    </>
  );
}
