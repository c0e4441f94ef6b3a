export {
  getBalances,
  lockBalances,
  presentBalances,
  readBalances,
  type StoreBalances,
} from './balances';
export {
  arrivalPostings,
  listPostings,
  post,
  type Arrival,
  type Leg,
  type Posting,
} from './postings';
