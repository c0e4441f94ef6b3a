import type { Channel } from '@rumfa/contract';
import type { Tx } from '../../db/transaction';
import { resumeProfile, hideProfile } from './google/profiles';
import { tendProfile } from './google/upkeep';
import {
  recordMetaFailure,
  startMetaSync,
  stopMetaSync,
  syncCatalogue,
} from './meta/sync';
import type { Turn, TurnEnd } from './turn';

/** What a channel does at each point in the life of a link. */
interface ChannelWork {
  start(tx: Tx, storeId: string): Promise<void>;
  stop(tx: Tx, storeId: string): Promise<void>;
  /** Takes one step, from what the database says, and says when the next is. */
  step(turn: Turn, token: string): Promise<TurnEnd>;
  recordFailure?(tx: Tx, storeId: string, note: string): Promise<void>;
}

export const channelWork: Record<Channel, ChannelWork> = {
  meta: {
    start: startMetaSync,
    stop: stopMetaSync,
    step: syncCatalogue,
    recordFailure: recordMetaFailure,
  },
  google: { start: resumeProfile, stop: hideProfile, step: tendProfile },
};
