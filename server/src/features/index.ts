import type { Feature } from '../feature';
import { serviceFeature } from '../http/service';
import { accountsFeature } from './accounts';
import { auditFeature } from './audit';
import { catalogueFeature } from './catalogue';
import { channelsFeature } from './channels';
import { chatFeature } from './chat';
import { checkoutFeature } from './checkout';
import { deskFeature } from './desk';
import { disputesFeature } from './disputes';
import { homeFeature } from './home';
import { insightsFeature } from './insights';
import { noticesFeature } from './notices';
import { ordersFeature } from './orders';
import { payLinksFeature } from './payLinks';
import { payoutsFeature } from './payouts';
import { photosFeature } from './photos';
import { refundsFeature } from './refunds';
import { removalFeature } from './removal';
import { spreadsheetsFeature } from './spreadsheets';
import { storesFeature } from './stores';
import { webhooksFeature } from './webhooks';

export const productFeatures: Feature[] = [
  serviceFeature,
  noticesFeature,
  photosFeature,
  accountsFeature,
  storesFeature,
  catalogueFeature,
  // Swept first, so that a payout follows what the processor has said.
  webhooksFeature,
  payoutsFeature,
  refundsFeature,
  ordersFeature,
  disputesFeature,
  chatFeature,
  insightsFeature,
  channelsFeature,
  auditFeature,
  checkoutFeature,
  homeFeature,
  spreadsheetsFeature,
  payLinksFeature,
  deskFeature,
  removalFeature,
];
