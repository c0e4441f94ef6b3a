import { homeSchema, type Home } from '@rumfa/contract';
import { useKept, type KeptQuery, type QueryView } from '../redux/keptQueries';
import { api } from './api';

const { useHomeQuery } = api.injectEndpoints({
  endpoints: build => ({
    home: build.query<Home, void>({
      query: () => '/api/home',
      providesTags: ['Home'],
    }),
  }),
});

const keptHome: KeptQuery<Home> = {
  name: 'home',
  version: 1,
  owner: 'seller',
  schema: homeSchema,
  most: 1,
};

export function useHome(): QueryView<Home> {
  return useKept(keptHome, 'home', useHomeQuery());
}
