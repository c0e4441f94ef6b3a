const NAIRA_BANKS: [code: string, name: string][] = [
  ['044', 'Access Bank'],
  ['035A', 'ALAT by WEMA'],
  ['050', 'Ecobank Nigeria'],
  ['070', 'Fidelity Bank'],
  ['011', 'First Bank of Nigeria'],
  ['214', 'First City Monument Bank'],
  ['058', 'Guaranty Trust Bank'],
  ['301', 'Jaiz Bank'],
  ['082', 'Keystone Bank'],
  ['50211', 'Kuda Bank'],
  ['50515', 'Moniepoint MFB'],
  ['999992', 'OPay Digital Services Limited (OPay)'],
  ['999991', 'PalmPay'],
  ['076', 'Polaris Bank'],
  ['101', 'Providus Bank'],
  ['221', 'Stanbic IBTC Bank'],
  ['232', 'Sterling Bank'],
  ['032', 'Union Bank of Nigeria'],
  ['033', 'United Bank For Africa'],
  ['215', 'Unity Bank'],
  ['035', 'Wema Bank'],
  ['057', 'Zenith Bank'],
];

const usable = {
  currency: 'NGN',
  type: 'nuban',
  active: true,
  is_deleted: false,
  supports_transfer: true,
};

export const payableBanks = NAIRA_BANKS.map(([code, name], index) => ({
  ...usable,
  id: index + 1,
  code,
  name,
}));

/** Like Paystack's own, the list also holds rows that cannot take a payout. */
export const bankRows = [
  { ...usable, id: 901, code: '057', name: 'Zenith USD', currency: 'USD' },
  { ...usable, id: 902, code: '902', name: 'Dormant Bank', active: false },
  { ...usable, id: 903, code: '903', name: 'Closed Bank', is_deleted: true },
  {
    ...usable,
    id: 904,
    code: '904',
    name: 'Collections Bank',
    supports_transfer: false,
  },
  ...payableBanks,
];

/** Any ten digits that do not begin 000 are an account. */
export function holderOf(accountNumber: string): string | null {
  return accountNumber.startsWith('000')
    ? null
    : `TEST ACCOUNT ${accountNumber.slice(-4)}`;
}
