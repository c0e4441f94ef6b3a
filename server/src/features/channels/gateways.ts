import { channelNames, type Channel } from '@rumfa/contract';
import type { Context } from '../../context';
import type { ChannelGateways } from '../../gateways/channels';
import { conflict, type Refusal } from '../../http/refusal';

export function gatewayOf<Name extends Channel>(
  ctx: Context,
  channel: Name,
): NonNullable<ChannelGateways[Name]> {
  const gateway = ctx.gateways.channels[channel];
  if (!gateway) {
    throw conflict(
      'not_configured',
      `Rumfa is not connected to ${channelNames[channel]} yet`,
    );
  }
  return gateway;
}

export function notLinked(channel: Channel): Refusal {
  return conflict('not_linked', `Link ${channelNames[channel]} first`);
}
