import foundation from './001_foundation';
import accounts from './002_accounts';
import stores from './003_stores';
import catalogue from './004_catalogue';
import orders from './005_orders';
import money from './006_money';
import chat from './007_chat';
import insights from './008_insights';
import channels from './009_channels';
import desk from './010_desk';
import home from './011_home';
import reversals from './012_reversals';
import installation from './013_installation';
import refundWatch from './014_refund_watch';

/** Run in order of name. Never change a released one; add the next number. */
export const migrations: Record<string, string> = {
  '001_foundation': foundation,
  '002_accounts': accounts,
  '003_stores': stores,
  '004_catalogue': catalogue,
  '005_orders': orders,
  '006_money': money,
  '007_chat': chat,
  '008_insights': insights,
  '009_channels': channels,
  '010_desk': desk,
  '011_home': home,
  '012_reversals': reversals,
  '013_installation': installation,
  '014_refund_watch': refundWatch,
};
