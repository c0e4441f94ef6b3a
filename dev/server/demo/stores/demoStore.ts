import type { NewStore, StoreChanges } from '@rumfa/contract';

export interface DemoItem {
  name: string;
  description: string;
  picture: string;
  naira: number;
  /** Of each option, where there are options. Left out for a service. */
  stock?: number;
  /** Each option's name, and what it adds to the price. */
  options?: { label: string; extraNaira: Record<string, number> };
  daysToMake?: number;
  protectDefault?: boolean;
}

export interface DemoStore {
  phone: string;
  setup: NewStore;
  logo: string;
  settings: StoreChanges;
  /** In the order that buyers see them. */
  items: DemoItem[];
  complaint: string;
  /** A buyer's questions, and the seller's reply if they have given one. */
  chats: { asks: string[]; reply?: string }[];
}
