import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function CatalogueScreen(): ReactElement {
  return <Screen title="Catalogue" />;
}
