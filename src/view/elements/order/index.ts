export { DisputeCard } from './DisputeCard';
export { OfflineNotice } from './OfflineNotice';
export { OrderBill, OrderLineRow, TotalRow } from './OrderBill';
export { OrderBones, OrderSlip, type OrderHint } from './OrderSlip';
export { OrderTimeline } from './OrderTimeline';
export { StatementSheet } from './StatementSheet';
export { ProtectedMark, StatusPill } from './StatusPill';
