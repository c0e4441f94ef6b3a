import type { IconName } from '@rumfa/contract';
import type { VNode } from 'preact';
import { FieldNote, type FieldProps } from './Field';
import { Icon } from './Icon';

interface Choice {
  value: string;
  label: string;
  icon?: IconName;
  detail?: string | null;
  amount?: string;
  disabled?: boolean;
}

interface ChoicesProps extends FieldProps {
  look: 'rows' | 'segments' | 'chips';
  choices: Choice[];
  /** Chosen until the person picks another. */
  preset?: string;
}

export function Choices({
  look,
  choices,
  preset,
  ...field
}: ChoicesProps): VNode {
  const { form, name } = field;
  const chosen = form.typed[name] ?? preset;
  return (
    <fieldset class="field" aria-describedby={`${name}-note`}>
      <legend class="label">{field.label}</legend>
      <div class={`choices ${look}`}>
        {choices.map(({ value, label, icon, detail, amount, disabled }) => (
          <label>
            <input
              type="radio"
              name={name}
              value={value}
              checked={value === chosen && !disabled}
              disabled={disabled}
              autofocus={name in form.errors}
              required
            />
            <span class="choice">
              {icon && <Icon name={icon} />}
              <b>{label}</b>
              {amount && <span class="amount">{amount}</span>}
              {detail && <small>{detail}</small>}
            </span>
          </label>
        ))}
      </div>
      <FieldNote {...field} />
    </fieldset>
  );
}
