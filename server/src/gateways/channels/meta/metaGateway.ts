import type { ChannelSync, Linkable } from '../channelSync';

/** In Meta's own names, which its batch API and its feeds share. */
export interface MetaProduct {
  id: string;
  title: string;
  description: string;
  availability: 'in stock' | 'out of stock';
  condition: 'new';
  price: string;
  link: string;
  image_link: string;
  additional_image_link: string[];
  brand: string;
  quantity_to_sell_on_facebook: number;
  item_group_id?: string;
  size?: string;
  color?: string;
  additional_variant_attribute?: string;
}

/** Meta's reason for each product id that it turned down, where it gave one. */
export type Rejections = Record<string, string | null>;

export interface BatchReceipt {
  /** Null when Meta took nothing in. */
  handle: string | null;
  rejections: Rejections;
}

export type BatchOutcome =
  | { status: 'running' | 'failed' }
  | { status: 'finished'; rejections: Rejections };

export interface MetaCatalog {
  id: string;
  name: string;
}

export interface MetaGateway extends Linkable {
  /** Throws unless the token still carries every permission needed. */
  checkAccess(token: string): Promise<void>;
  /**
   * Finds the catalogue whose name holds `tag`, or makes one called `name`.
   * Null when the person manages no business portfolio to keep it in.
   */
  findOrCreateCatalog(
    token: string,
    wanted: { name: string; tag: string },
  ): Promise<MetaCatalog | null>;
  catalog(
    token: string,
    catalogId: string,
  ): ChannelSync<MetaProduct, BatchReceipt>;
  batchOutcome(
    token: string,
    catalogId: string,
    handle: string,
  ): Promise<BatchOutcome>;
}
