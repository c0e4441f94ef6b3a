import { waitFor } from '@testing-library/react-native';
import { api } from '../../src/shared/services/api';
import '../../src/shared/services/channelService';
import { scriptedServer } from './support/scriptedServer';
import { startRuntime } from './support/startRuntime';

test('a slow reading from before a link does not hide that link', async () => {
  const { channels, finishConsent } = api.endpoints as Record<string, any>;
  const linked = { meta: { link: 'linked' } };
  let answerLate: (() => void) | undefined;
  const { store } = await startRuntime(
    await scriptedServer({
      'GET /api/channels': () =>
        answerLate
          ? [200, linked]
          : new Promise(resolve => {
              answerLate = () => resolve([200, { meta: { link: 'refused' } }]);
            }),
      'POST /api/channels/links': () => [200, linked],
    }),
  );

  const reading = store.dispatch(channels.initiate());
  await waitFor(() => expect(answerLate).toBeDefined(), { timeout: 10_000 });
  await store.dispatch(finishConsent.initiate('ticket'));
  answerLate!();
  await reading;

  await waitFor(
    () => expect(channels.select()(store.getState()).data).toEqual(linked),
    { timeout: 10_000 },
  );
});
