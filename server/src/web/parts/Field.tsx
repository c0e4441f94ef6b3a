import type { InputHTMLAttributes, VNode } from 'preact';
import type { Form } from '../forms';
import { Notice } from './Notice';

export interface FieldProps {
  form: Pick<Form, 'typed' | 'errors'>;
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

/** The field's error, or else its hint. */
export function FieldNote({ form, name, hint }: FieldProps): VNode {
  const error = form.errors[name];
  return (
    <p id={`${name}-note`} class={error ? 'field-note error' : 'field-note'}>
      {error ?? hint}
    </p>
  );
}

function Labelled({
  field,
  children,
}: {
  field: FieldProps;
  children: VNode;
}): VNode {
  return (
    <div class="field">
      <label class="label" for={field.name}>
        {field.label}
        {field.optional && <span> (optional)</span>}
      </label>
      {children}
      <FieldNote {...field} />
    </div>
  );
}

function controlOf({
  form,
  name,
  optional,
}: FieldProps): Record<string, string | boolean | undefined> {
  const refused = name in form.errors || undefined;
  return {
    id: name,
    name,
    required: !optional,
    autofocus: refused,
    'aria-invalid': refused,
    'aria-describedby': `${name}-note`,
  };
}

export function TextField({
  input,
  ...field
}: FieldProps & { input?: InputHTMLAttributes }): VNode {
  return (
    <Labelled field={field}>
      <input
        {...controlOf(field)}
        value={field.form.typed[field.name]}
        {...input}
      />
    </Labelled>
  );
}

export function TextArea({
  rows = 3,
  ...field
}: FieldProps & { rows?: number }): VNode {
  return (
    <Labelled field={field}>
      <textarea
        {...controlOf(field)}
        rows={rows}
        value={field.form.typed[field.name]}
      />
    </Labelled>
  );
}

interface SelectProps extends FieldProps {
  prompt: string;
  choices: { value: string; label: string }[];
}

export function SelectField({ prompt, choices, ...field }: SelectProps): VNode {
  return (
    <Labelled field={field}>
      <select {...controlOf(field)} value={field.form.typed[field.name]}>
        <option value="">{prompt}</option>
        {choices.map(({ value, label }) => (
          <option value={value}>{label}</option>
        ))}
      </select>
    </Labelled>
  );
}

/** Errors that belong to none of the fields in `beside`, which show their own. */
export function FormErrors({
  form,
  beside = [],
}: {
  form: FieldProps['form'];
  beside?: string[];
}): VNode {
  return (
    <>
      {Object.entries(form.errors).map(
        ([field, message]) =>
          message &&
          !beside.includes(field) && (
            <Notice tone="bad" icon="alert" title={message} />
          ),
      )}
    </>
  );
}
