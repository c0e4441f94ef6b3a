export interface ChannelGateways {}
