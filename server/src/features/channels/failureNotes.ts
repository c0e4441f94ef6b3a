import { channelNames, type Channel } from '@rumfa/contract';

export function outageNote(channel: Channel): string {
  return `${channelNames[channel]} is not answering. Rumfa will keep trying.`;
}

export function refusalNote(channel: Channel): string {
  const name = channelNames[channel];
  return `${name} turned the update down. Check your ${name} account, then retry.`;
}
