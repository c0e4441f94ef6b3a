import type {
  ChannelSync,
  Listing,
  Removal,
} from '../../server/src/gateways/channels';

/** A `ChannelSync` that keeps each call in `pushes`, then passes it on. */
export function recordingSync<Item extends Listing, Receipt>(
  pushes: (Item | Removal)[][],
  next: ChannelSync<Item, Receipt>,
): ChannelSync<Item, Receipt> {
  return {
    push(...items) {
      pushes.push(items);
      return next.push(...items);
    },
  };
}
