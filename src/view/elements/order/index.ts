export { DisputeCard } from './DisputeCard';
export { OfflineNotice } from './OfflineNotice';
export { OrderBill, OrderLineRow, TotalRow } from './OrderBill';
export { OrderBones, OrderCard, type OrderHint } from './OrderCard';
export { OrderTimeline } from './OrderTimeline';
export { StatementSheet } from './StatementSheet';
export { ProtectedMark, StatusPill } from './StatusPill';
