import type { FoundationTables } from './foundation';
import type { AccountsTables } from './accounts';
import type { StoresTables } from './stores';
import type { CatalogueTables } from './catalogue';
import type { OrdersTables } from './orders';
import type { MoneyTables } from './money';
import type { ChatTables } from './chat';
import type { InsightsTables } from './insights';
import type { ChannelsTables } from './channels';
import type { DeskTables } from './desk';

export interface Database
  extends FoundationTables,
    AccountsTables,
    StoresTables,
    CatalogueTables,
    OrdersTables,
    MoneyTables,
    ChatTables,
    InsightsTables,
    ChannelsTables,
    DeskTables {}
