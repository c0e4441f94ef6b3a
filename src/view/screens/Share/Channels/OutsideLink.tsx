import type { ReactElement } from 'react';
import { useDevice } from '../../../../shared/context/ServicesContext';
import { Button, toast } from '../../../elements';

export function OutsideLink({
  label,
  url,
}: {
  label: string;
  url: string;
}): ReactElement {
  const { links } = useDevice();
  return (
    <Button
      kind="outline"
      icon="globe"
      label={label}
      onPress={() => links.open(url).catch(toast.failed)}
    />
  );
}
