import type { Purchase } from '@rumfa/contract';

export type SheetName =
  | 'confirm'
  | 'dispute'
  | 'drop'
  | 'giveRefundAccount'
  | 'receipt';

export interface PurchaseProps {
  buyerToken: string;
  purchase: Purchase;
}

export interface OpensSheets {
  purchase: Purchase;
  onOpen(sheet: SheetName): void;
}

export interface PurchaseSheetProps extends PurchaseProps {
  visible: boolean;
  onClose(): void;
}
