import { act, configure, render } from '@testing-library/react-native';
import { App } from '../../../src/App';
import { memoryDevice } from './memoryDevice';

configure({ asyncUtilTimeout: 20_000 });

/** The whole app, signed in unless given a phone with no token. */
export async function renderApp(
  server: { url: string },
  device = memoryDevice('seller-token'),
) {
  const view = render(<App device={device} serverUrl={server.url} />);
  await act(async () => {});
  return { ...view, device };
}
