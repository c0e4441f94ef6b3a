export {
  addAttempt,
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
  paymentsOf,
  recordReturn,
  savePayment,
  type PaymentRow,
} from './records';
