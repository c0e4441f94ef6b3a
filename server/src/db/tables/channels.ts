export interface ChannelsTables {}
