import { skipToken } from '@reduxjs/toolkit/query';
import {
  bankAccountSchema,
  colors,
  radii,
  space,
  type BankAccount,
} from '@rumfa/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import {
  useController,
  useWatch,
  type Control,
  type FieldPath,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { isRefusal, problemOf } from '../../../shared/services/apiError';
import { useResolvedAccountQuery } from '../../../shared/services/bankService';
import { layout } from '../../assets/styles/layout';
import { Button } from '../Button';
import { ChoiceRow } from '../ChoiceRow';
import { IconTile } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { BankFields } from './BankFields';
import { FieldFrame } from './FieldFrame';

/** Extend a form's schema with it, and leave `accountConfirmed` out of the request. */
export const accountConfirmation = {
  accountConfirmed: z
    .boolean()
    .refine(Boolean, 'Confirm that this is your account'),
};

type Confirmable = BankAccount & { accountConfirmed: boolean };

/** Bank and number, then the name that the bank gives, for the seller to confirm. */
export function PayoutAccountFields<Values extends Confirmable, Output>({
  control,
  onAnswerShown,
}: {
  control: Control<Values, unknown, Output>;
  /** The bank's answer has been laid out, perhaps below the edge of the screen. */
  onAnswerShown?(): void;
}): ReactElement {
  const [bankCode, accountNumber] = useWatch({
    control,
    name: ['bankCode', 'accountNumber'] as FieldPath<Values>[],
  });
  const { field, fieldState } = useController({
    control,
    name: 'accountConfirmed' as FieldPath<Values>,
  });
  const account = bankAccountSchema.safeParse({ bankCode, accountNumber }).data;
  const {
    currentData: resolved,
    error,
    isFetching,
    refetch,
  } = useResolvedAccountQuery(account ?? skipToken, { refetchOnFocus: false });

  const unconfirm = useEffectEvent(() => field.value && field.onChange(false));
  useEffect(() => {
    unconfirm();
  }, [bankCode, accountNumber]);

  return (
    <>
      <BankFields control={control} />
      {account && (
        <View onLayout={onAnswerShown}>
          {!resolved && isFetching && (
            <Notice
              tone="neutral"
              icon="bank"
              detail="Checking the name with the bank…"
            />
          )}
          {!resolved && !isFetching && error && (
            <Notice tone="bad" detail={problemOf(error).message}>
              {!isRefusal(error) && (
                <Button
                  kind="outline"
                  size="small"
                  label="Try again"
                  onPress={refetch}
                />
              )}
            </Notice>
          )}
          {resolved && (
            <FieldFrame problem={fieldState.error?.message}>
              <View style={styles.record}>
                <View accessible aria-live="polite" style={layout.row}>
                  <IconTile name="bank" />
                  <View style={layout.fill}>
                    <Text variant="label">Account name</Text>
                    <Text variant="cardTitle" typed>
                      {resolved.accountName}
                    </Text>
                  </View>
                </View>
                <ChoiceRow
                  role="checkbox"
                  title="This is my account"
                  checked={Boolean(field.value)}
                  onPress={() => field.onChange(!field.value)}
                />
              </View>
            </FieldFrame>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  record: {
    gap: space.xs,
    padding: space.md,
    paddingBottom: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.pink,
  },
});
