import type { ReactElement } from 'react';
import { Button, useOpenLink } from '../../../elements';

export function OutsideLink({
  label,
  url,
}: {
  label: string;
  url: string;
}): ReactElement {
  const openLink = useOpenLink();
  return (
    <Button
      kind="outline"
      icon="globe"
      label={label}
      onPress={() => openLink(url)}
    />
  );
}
