export interface StoresTables {}
