import { once } from 'node:events';
import smpp from 'smpp';
import { expect, onTestFinished, test } from 'vitest';
import { Outbox } from '../../dev/standIns/outbox';
import { createSmppSender } from '../../server/src/gateways/smpp';
import { closedPort } from './scriptedServer';

const account = { systemId: 'rumfa', password: 'secret', senderId: 'Rumfa' };
const sms = {
  to: '+2348031234567',
  text: 'Paid NGN 5,000: https://x.ng/o/a_b-c',
};

const accept = (session, pdu) =>
  session.send(pdu.response({ message_id: '1' }));

async function smsGateway(onSubmit = accept) {
  const received: any[] = [];
  const server = (smpp as any).createServer(session => {
    session.on('error', () => {});
    session.on('pdu', pdu => received.push(pdu));
    session.on('bind_transceiver', pdu => {
      const status = pdu.password === account.password ? 0 : 0x0e;
      session.send(pdu.response({ command_status: status }));
    });
    session.on('submit_sm', pdu => onSubmit(session, pdu));
    session.on('unbind', pdu => session.send(pdu.response()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  const url = `smpp://127.0.0.1:${server.address().port}`;
  const sender = (settings = {}) =>
    createSmppSender({ url, ...account, ...settings });
  return { sender, received };
}

test('a message goes as SMPP 3.4, in GSM-7, from a lettered sender', async () => {
  const { sender, received } = await smsGateway();
  await sender().send(sms);
  expect(received).toMatchObject([
    {
      command: 'bind_transceiver',
      system_id: 'rumfa',
      interface_version: 0x34,
    },
    {
      command: 'submit_sm',
      source_addr: 'Rumfa',
      source_addr_ton: 5,
      destination_addr: '2348031234567',
      dest_addr_ton: 1,
      data_coding: 0,
      short_message: { message: sms.text },
    },
    { command: 'unbind' },
  ]);
});

test('messages sent together hold one bind at a time', async () => {
  const { sender, received } = await smsGateway();
  const { send } = sender();
  await Promise.all([send(sms), send(sms)]);
  const visit = ['bind_transceiver', 'submit_sm', 'unbind'];
  expect(received.map(pdu => pdu.command)).toEqual([...visit, ...visit]);
});

test("the gateway's own questions are answered", async () => {
  const { sender, received } = await smsGateway((session, pdu) =>
    session.enquire_link(() => accept(session, pdu)),
  );
  await sender().send(sms);
  expect(received.map(pdu => pdu.command)).toContain('enquire_link_resp');
});

test.each([
  ['ESME_RINVDSTADR', 'refused'],
  ['ESME_RTHROTTLED', 'unavailable'],
])('%s is %s', async (code, fault) => {
  const { sender } = await smsGateway((session, pdu) =>
    session.send(pdu.response({ command_status: smpp.errors[code] })),
  );
  await expect(sender().send(sms)).rejects.toMatchObject({ fault, code });
});

test('a wrong password or a closed port sends nothing', async () => {
  const { sender, received } = await smsGateway();
  const url = `smpp://127.0.0.1:${await closedPort()}`;
  for (const settings of [{ password: 'wrong' }, { url }]) {
    await expect(sender(settings).send(sms)).rejects.toMatchObject({
      fault: 'unavailable',
    });
  }
  expect(received).toMatchObject([{ command: 'bind_transceiver' }]);
});

test.each([
  ['drops', session => session.destroy(), undefined],
  ['goes quiet', () => {}, 700],
])(
  'a link that %s after the message leaves it unclear',
  async (_what, onSubmit, timeoutMs) => {
    const { sender } = await smsGateway(onSubmit);
    await expect(sender({ timeoutMs }).send(sms)).rejects.toMatchObject({
      fault: 'unclear',
    });
  },
);

test('the sender and its stand-in both take one GSM-7 segment and no more', async () => {
  const outbox = new Outbox({ now: () => new Date() }, new Map());
  for (const { send } of [(await smsGateway()).sender(), outbox.sms]) {
    await send({ ...sms, text: 'a'.repeat(160) });
    for (const text of [
      '₦5,000',
      'Ọja',
      'a'.repeat(161),
      `${'a'.repeat(159)}[`,
    ]) {
      await expect(send({ ...sms, text })).rejects.toMatchObject({
        fault: 'refused',
      });
    }
  }
});
