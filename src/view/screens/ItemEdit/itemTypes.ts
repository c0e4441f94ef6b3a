import type { ItemType } from '@rumfa/contract';
import type { Option } from '../../elements';

export const itemTypes: Option<ItemType>[] = [
  { value: 'product', label: 'Product', icon: 'box' },
  { value: 'service', label: 'Service', icon: 'calendar' },
];
