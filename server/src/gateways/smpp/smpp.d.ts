/** The package ships no types; these cover the parts in use. */
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  export interface Pdu {
    command_status: number;
    response(): Pdu;
  }

  export type Command = 'bind_transceiver' | 'submit_sm' | 'unbind';

  /** False when the link is down, and then `onReply` is never called. */
  type SendCommand = (fields: object, onReply: (reply: Pdu) => void) => boolean;

  export interface Session extends EventEmitter, Record<Command, SendCommand> {
    send(pdu: Pdu): boolean;
    destroy(): void;
  }

  const smpp: {
    connect(options: { url: string; rejectUnauthorized: boolean }): Session;
    errors: Record<string, number>;
    encodings: {
      /** GSM-7, despite the name. */
      ASCII: { match(text: string): boolean; encode(text: string): Buffer };
    };
  };
  export default smpp;
}
