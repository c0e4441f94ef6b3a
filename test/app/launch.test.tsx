import { act, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { scriptedServer, silence } from './support/scriptedServer';

const home = {
  date: '2027-01-04',
  availableKobo: 0,
  heldKobo: 0,
  debtKobo: 0,
  salesTodayKobo: 0,
  ordersToday: 0,
  needsActionCount: 0,
  needsAction: [],
  lowStockCount: 0,
  lowStock: [],
  unreadChats: 2,
  unseenAlerts: 0,
  hasItems: true,
  hasVisitors: true,
  hasSales: true,
};

test('with no answer from the server, the app opens on what it last knew', async () => {
  const server = await scriptedServer({ 'GET /api/home': () => [200, home] });
  const { device, unmount } = await renderApp(server);
  await screen.findByLabelText('Chats, 2 unread');
  unmount();

  server.routes['*'] = silence;
  await renderApp(server, device);
  expect(await screen.findByLabelText('Chats, 2 unread')).toBeOnTheScreen();

  act(() => device.setConnected(false));
  expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();
});
