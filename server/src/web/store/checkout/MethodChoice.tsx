import { methodIcons, methodLabels, type PaymentMethod } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { Choices } from '../../parts/Choices';

interface MethodChoiceProps {
  form: Form;
  methods: PaymentMethod[];
  preset?: PaymentMethod;
}

export function MethodChoice({
  form,
  methods,
  preset = methods[0],
}: MethodChoiceProps): VNode {
  const choices = methods.map(method => ({
    value: method,
    label: methodLabels[method],
    icon: methodIcons[method],
  }));
  return (
    <Choices
      form={form}
      name="method"
      label="Pay by"
      look="segments"
      choices={choices}
      preset={preset}
    />
  );
}
