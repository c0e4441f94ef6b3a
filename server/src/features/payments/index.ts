export {
  newAttempt,
  openCheckout,
  paymentMethodsOf,
  requireMethod,
  scheduleNextCheck,
} from './attempts';
export {
  cryptoGatewayOf,
  lookUpReceipt,
  receiptOfCharge,
  receiptOfInvoice,
  type Receipt,
} from './receipts';
export {
  arrivalOf,
  describeAmount,
  findPayment,
  getPayment,
  isInLedger,
  keepForBuyer,
  lockPayment,
  owedOn,
  paymentUpdate,
  paymentsOf,
  recordReturn,
  savePayment,
  type LockedPayment,
  type PaymentRow,
} from './records';
