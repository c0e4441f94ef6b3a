import type { DeskAction } from '../../features/desk';
import { withQuery, type Query } from '../withQuery';

function at(path: string, query?: Query): string {
  return withQuery(`/admin${path}`, query);
}

export const paths = {
  queue: (query?: Query): string => at('', query),
  orders: (query?: Query): string => at('/orders', query),
  order: (ref: string): string => at(`/orders/${ref}`),
  stores: (query?: Query): string => at('/stores', query),
  store: (id: string): string => at(`/stores/${id}`),
  decide: (action: DeskAction, id: string): string =>
    at(`/decide/${action}/${id}`),
  log: (query?: Query): string => at('/decisions', query),
  audit: (query?: Query): string => at('/audit', query),
  signIn: (query?: Query): string => at('/sign-in', query),
  code: at('/sign-in/code'),
  signOut: at('/sign-out'),
};
