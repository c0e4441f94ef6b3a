import {
  colors,
  methodIcons,
  methodLabels,
  type PaymentMethod,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../ChoiceRow';
import { FieldFrame } from '../form/FieldFrame';
import { Icon } from '../Icon';
import { Ornament } from '../largeText';

interface MethodChoiceProps {
  methods: PaymentMethod[];
  value: PaymentMethod;
  problem?: string;
  onChange(method: PaymentMethod): void;
}

export function MethodChoice({
  methods,
  value,
  problem,
  onChange,
}: MethodChoiceProps): ReactElement {
  return (
    <FieldFrame label="Pay by" problem={problem}>
      <View role="radiogroup" aria-label="Pay by">
        {methods.map(method => (
          <ChoiceRow
            key={method}
            role="radio"
            checked={method === value}
            title={methodLabels[method]}
            right={
              <Ornament>
                <Icon
                  name={methodIcons[method]}
                  color={method === value ? colors.pink : colors.grey}
                />
              </Ornament>
            }
            onPress={() => onChange(method)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
