import smpp, { type Command, type Pdu } from 'smpp';

export interface Link {
  /** Gives the reply's status, or rejects when the link ends first. */
  call(command: Command, fields: object): Promise<number>;
  close(): void;
}

const NEEDS_AN_ANSWER = ['enquire_link', 'deliver_sm', 'unbind'];

/** The package has no time-outs, and forgets a call when its link drops. */
export function openLink(url: string, timeoutMs: number): Link {
  const session = smpp.connect({ url, rejectUnauthorized: true });
  let timer: NodeJS.Timeout | undefined;
  const ended = new Promise<Error>(resolve => {
    timer = setTimeout(resolve, timeoutMs, new Error('no reply in time'));
    session.on('error', resolve);
    session.on('close', () => resolve(new Error('the link closed')));
  });
  for (const command of NEEDS_AN_ANSWER) {
    session.on(command, (pdu: Pdu) => session.send(pdu.response()));
  }
  return {
    call: (command, fields) =>
      new Promise((resolve, reject) => {
        session[command](fields, reply => resolve(reply.command_status));
        void ended.then(reject);
      }),
    close() {
      clearTimeout(timer);
      session.destroy();
    },
  };
}
