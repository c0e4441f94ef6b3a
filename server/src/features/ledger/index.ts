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
  type Posting,
} from './postings';
