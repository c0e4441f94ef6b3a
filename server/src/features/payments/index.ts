export {
  newAttempt,
  openCheckout,
  paymentMethodsOf,
  requireMethod,
  scheduleNextCheck,
} from './attempts';
export { arrivalOf, keepForBuyer, recordReturn } from './booking';
export {
  cryptoGatewayOf,
  lookUpReceipt,
  receiptOfCharge,
  receiptOfInvoice,
  type Receipt,
} from './receipts';
export {
  describeAmount,
  findPayment,
  getPayment,
  isInLedger,
  lockPayment,
  owedOn,
  paymentUpdate,
  paymentsOf,
  savePayment,
  type LockedPayment,
  type PaymentRow,
} from './records';
