export {
  getBalances,
  lockBalances,
  presentBalances,
  readBalances,
  type StoreBalances,
} from './balances';
export {
  listPostings,
  post,
  postArrival,
  type Arrival,
  type Posting,
} from './postings';
