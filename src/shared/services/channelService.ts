import { useIsFocused } from '@react-navigation/native';
import type {
  Channel,
  Channels,
  Consent,
  GoogleCode,
  GoogleDetails,
  VerificationMethod,
} from '@rumfa/contract';
import type { AxiosRequestConfig } from 'axios';
import { SLOW_REQUEST_TIMEOUT_MS } from '../../config';
import type { QueryView } from '../redux/keptQueries';
import { api } from './api';

const BUSY_POLL_MS = 1500;
const IDLE_POLL_MS = 15_000;

function post(path: string, data?: object): AxiosRequestConfig {
  return {
    method: 'POST',
    url: `/api/channels/${path}`,
    data,
    timeout: SLOW_REQUEST_TIMEOUT_MS,
  };
}

const reading = api.injectEndpoints({
  endpoints: build => ({
    channels: build.query<Channels, void>({
      query: () => '/api/channels',
      providesTags: ['Channels'],
    }),
  }),
});

export const {
  useStartConsentMutation,
  useFinishConsentMutation,
  useUnlinkChannelMutation,
  useRetryChannelMutation,
  useSubmitGoogleDetailsMutation,
  useChooseListingMutation,
  useStartVerificationMutation,
  useEnterGoogleCodeMutation,
} = api.injectEndpoints({
  endpoints(build) {
    /** Each change answers with the new state of every channel. */
    const change = <Input>(
      query: (input: Input) => AxiosRequestConfig,
    ): ReturnType<typeof build.mutation<Channels, Input>> =>
      build.mutation<Channels, Input>({
        query,
        // After a success too: a reading begun earlier may answer later.
        invalidatesTags: ['Account', 'Channels'],
        async onQueryStarted(_input, { dispatch, queryFulfilled }) {
          const reply = await queryFulfilled.catch(() => null);
          if (reply) {
            dispatch(
              reading.util.updateQueryData(
                'channels',
                undefined,
                () => reply.data,
              ),
            );
          }
        },
      });

    return {
      startConsent: build.mutation<Consent, Channel>({
        query: channel => post(`${channel}/consent`),
      }),
      finishConsent: change((ticket: string) => post('links', { ticket })),
      unlinkChannel: change((channel: Channel) => ({
        method: 'DELETE',
        url: `/api/channels/${channel}`,
      })),
      retryChannel: change((channel: Channel) => post(`${channel}/retry`)),
      submitGoogleDetails: change((details: GoogleDetails) =>
        post('google/profile', details),
      ),
      chooseListing: change((listingId: string | null) =>
        post('google/listing', { listingId }),
      ),
      startVerification: change((method: VerificationMethod) =>
        post('google/verification', method),
      ),
      enterGoogleCode: change((code: GoogleCode) => post('google/code', code)),
    };
  },
});

function isBusy({ meta, google }: Channels): boolean {
  const isSending = meta.items.waiting > 0 && !meta.needsBusiness;
  return meta.working || google.working || isSending;
}

/** Polled while its screen is in front, since syncing happens on the server. */
export function useChannels(): QueryView<Channels> {
  const { data } = reading.endpoints.channels.useQueryState();
  const interval = data && isBusy(data) ? BUSY_POLL_MS : IDLE_POLL_MS;
  return reading.useChannelsQuery(undefined, {
    pollingInterval: useIsFocused() ? interval : 0,
    skipPollingIfUnfocused: true,
  });
}
