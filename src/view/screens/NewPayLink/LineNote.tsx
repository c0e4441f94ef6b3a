import { useState, type ReactElement } from 'react';
import { Button, TextField } from '../../elements';
import type { DraftForm } from './draft';

interface LineNoteProps {
  control: DraftForm['control'];
  position: number;
  /** Shows the field without being asked for it. */
  expected: boolean;
}

export function LineNote({
  control,
  position,
  expected,
}: LineNoteProps): ReactElement {
  const [asked, setAsked] = useState(false);
  return expected || asked ? (
    <TextField
      control={control}
      name={`lines.${position}.note`}
      label="Note (optional)"
      hint="Measurements, or anything else you agreed. The buyer sees this"
      autoFocus={asked}
      multiline
      nullable
    />
  ) : (
    <Button
      kind="plain"
      size="small"
      icon="edit"
      label="Add a note"
      onPress={() => setAsked(true)}
    />
  );
}
