import type { ChatAddress } from '../chat/address';
import { catchUp, loadPage } from '../chat/requests';
import type { AppDispatch, AppThunk } from '../redux/types';
import { api } from './api';
import { problemOf, type ApiError } from './apiError';

function run(
  work: AppThunk<Promise<unknown>>,
  dispatch: AppDispatch,
): Promise<{ data: null } | { error: ApiError }> {
  return dispatch(work).then(
    () => ({ data: null }),
    error => ({ error: problemOf(error) }),
  );
}

/** These hold only how a request is going. Its messages join the thread. */
export const { useCatchUpQuery, useLoadEarlierMutation } = api.injectEndpoints({
  endpoints: build => ({
    catchUp: build.query<null, ChatAddress>({
      queryFn: (chat, { dispatch }) => run(catchUp(chat), dispatch),
      providesTags: ['Messages'],
    }),
    loadEarlier: build.mutation<null, { chat: ChatAddress; query: string }>({
      queryFn: ({ chat, query }, { dispatch }) =>
        run(loadPage(chat, query), dispatch),
    }),
  }),
});
