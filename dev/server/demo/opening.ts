import { randomUUID } from 'node:crypto';
import type { Item, SignedIn, Store, UploadedPhoto } from '@rumfa/contract';
import type { DevServer } from '../devServer';
import { callerOf, type Call } from './caller';
import { photograph } from './pictures/canvas';
import type { DemoItem, DemoStore } from './stores/demoStore';

export interface Stall {
  plan: DemoStore;
  store: Store;
  items: Item[];
  asSeller: Call;
  asBuyer: Call;
}

async function signIn(server: DevServer, phone: string): Promise<Call> {
  const call = callerOf(server.app);
  await call('POST', '/auth/otp/request', { phone });
  const [sms] = server.standIns.outbox.messages(phone);
  const code = sms?.body.match(/\d{6}/)?.[0];
  const { token } = await call<SignedIn>('POST', '/auth/otp/verify', {
    phone,
    code,
  });
  return callerOf(server.app, token);
}

async function upload(asSeller: Call, drawing: string): Promise<string> {
  const photo = await photograph(drawing);
  return (await asSeller<UploadedPhoto>('POST', '/api/photos', photo)).url;
}

function listingOf(item: DemoItem, photo: string): object {
  const {
    name,
    description,
    naira,
    stock,
    options,
    daysToMake,
    protectDefault,
  } = item;
  return {
    id: randomUUID(),
    type: stock === undefined ? 'service' : 'product',
    priceKobo: naira * 100,
    photos: [photo],
    optionLabel: options?.label,
    options: Object.entries(options?.extraNaira ?? {}).map(
      ([choice, extra]) => ({
        id: randomUUID(),
        name: choice,
        priceKobo: (naira + extra) * 100,
        stock,
      }),
    ),
    name,
    description,
    stock,
    daysToMake,
    protectDefault,
  };
}

export async function openStall(
  server: DevServer,
  plan: DemoStore,
): Promise<Stall> {
  const asSeller = await signIn(server, plan.phone);
  const logoUrl = await upload(asSeller, plan.logo);
  await asSeller('POST', '/api/store', { ...plan.setup, logoUrl });
  // Its hours are set once its history is made, so no past order is turned away.
  const store = await asSeller<Store>('PATCH', '/api/store', {
    ...plan.settings,
    openingHours: null,
  });

  const items: Item[] = [];
  for (const item of plan.items.toReversed()) {
    const listing = listingOf(item, await upload(asSeller, item.picture));
    items.unshift(await asSeller<Item>('POST', '/api/items', listing));
  }
  return { plan, store, items, asSeller, asBuyer: callerOf(server.app) };
}
