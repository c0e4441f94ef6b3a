import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpSender } from '../../server/src/gateways/smtp';
import { closedPort } from './scriptedServer';

const from = 'Rumfa <orders@example.com>';
const mail = { to: 'buyer@example.com', subject: 'Paid', text: '₦5,000' };

async function mailServer(handlers = {}) {
  const received: { to: string[]; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(one => one.address);
      received.push({ to, source: await text(stream) });
      done();
    },
    ...handlers,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  const url = `smtp://rumfa:p%40ss@127.0.0.1:${server.server.address().port}`;
  return { url, received };
}

test('mail arrives signed in, with ₦ intact', async () => {
  const { url, received } = await mailServer();
  await createSmtpSender({ url, from }).send({
    ...mail,
    text: 'You have paid ₦5,000',
  });
  expect(received).toMatchObject([{ to: [mail.to] }]);
  expect(received[0].source).toContain(`From: ${from}`);
  expect(received[0].source).toContain('You have paid =E2=82=A65,000');
});

test('a line break in a subject starts no header', async () => {
  const { url, received } = await mailServer();
  const subject = 'Shop\r\nBcc: other@example.com';
  await createSmtpSender({ url, from }).send({ ...mail, subject });
  expect(received[0].to).toEqual([mail.to]);
  expect(received[0].source).not.toMatch(/^Bcc:/m);
});

test.each([
  [550, 'refused'],
  [451, 'unavailable'],
])(
  'a recipient turned away with %i is %s, and is not named',
  async (responseCode, fault) => {
    const { url } = await mailServer({
      onRcptTo: ({ address }, _session, done) =>
        done(Object.assign(new Error(`No ${address}`), { responseCode })),
    });
    await expect(
      createSmtpSender({ url, from }).send(mail),
    ).rejects.toMatchObject({
      fault,
      message: `Mail was not sent: RCPT TO got ${responseCode}`,
    });
  },
);

test('a wrong password or a closed port can be tried again', async () => {
  const wrong = (await mailServer()).url.replace('p%40ss', 'wrong');
  for (const url of [wrong, `smtp://127.0.0.1:${await closedPort()}`]) {
    await expect(
      createSmtpSender({ url, from }).send(mail),
    ).rejects.toMatchObject({ fault: 'unavailable' });
  }
});

test('silence after the message leaves it unclear', async () => {
  const { url } = await mailServer({ onData: stream => stream.resume() });
  const sender = createSmtpSender({ url, from, timeoutMs: 400 });
  await expect(sender.send(mail)).rejects.toMatchObject({ fault: 'unclear' });
});
