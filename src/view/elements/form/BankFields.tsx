import { countOf, type BankAccount } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useBanksQuery } from '../../../shared/services/bankService';
import { searchBanks } from '../../../shared/utils/searchBanks';
import { Pending } from '../Pending';
import { SearchField } from '../SearchField';
import { Select } from './Select';
import { TextField } from './TextField';

interface BankFieldsProps<Values extends BankAccount, Output> {
  control: Control<Values, unknown, Output>;
  /** A buyer, who has no session, reads the bank list through their order. */
  buyerToken?: string;
}

function placeholderFor(matches: number, search: string): string {
  if (search === '') {
    return 'Choose your bank';
  }
  return matches === 0
    ? 'No bank has that name'
    : `Choose from ${countOf(matches, 'match', 'matches')}`;
}

/** The form's `bankCode` and `accountNumber`. */
export function BankFields<Values extends BankAccount, Output>({
  control,
  buyerToken,
}: BankFieldsProps<Values, Output>): ReactElement {
  const query = useBanksQuery({ buyerToken }, { refetchOnFocus: false });
  const { data: banks = [], isLoading } = query;
  const { field, fieldState } = useController({
    control,
    name: 'bankCode' as FieldPath<Values>,
  });
  const [search, setSearch] = useState('');
  const matches = searchBanks(banks, search);

  function narrow(text: string): void {
    setSearch(text);
    const codes = searchBanks(banks, text).map(bank => bank.code);
    // The picker must never hide the bank that the form holds.
    if (!codes.includes(field.value)) {
      field.onChange(codes.length === 1 ? codes[0] : '');
    }
  }

  return (
    <>
      {query.error && banks.length === 0 && (
        <Pending query={query} part="The list of banks" />
      )}
      <SearchField label="Search banks" value={search} onChange={narrow} />
      <Select
        label="Bank"
        placeholder={
          isLoading ? 'Loading banks…' : placeholderFor(matches.length, search)
        }
        options={matches.map(({ code, name }) => ({
          value: code,
          label: name,
        }))}
        value={field.value}
        onChange={field.onChange}
        problem={fieldState.error?.message}
      />
      <TextField
        control={control}
        name={'accountNumber' as FieldPath<Values>}
        label="Account number"
        placeholder="10 digits"
        inputMode="numeric"
        autoComplete="off"
      />
    </>
  );
}
