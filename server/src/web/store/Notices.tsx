import {
  closedNote,
  formatNaira,
  openOrderTitle,
  protectionNote,
  shopWords,
  type Quote,
  type Shop,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Notice } from '../parts/Notice';
import type { OpenOrder } from './cookies';

function OpenOrderNotice({
  token,
  purchase,
  here,
}: OpenOrder & { here: string }): VNode {
  const { actions } = purchase;
  const payable = actions.includes('pay');
  return (
    <Notice tone="info" icon="clock" title={openOrderTitle(purchase)}>
      <form class="buttons" method="post" action={`/o/${token}/drop`}>
        <a class="button small" href={`/o/${token}`}>
          {payable ? 'Pay for it' : 'See the order'}
        </a>
        {actions.includes('drop') && (
          <button class="button small outline" name="back" value={here}>
            Drop it
          </button>
        )}
      </form>
    </Notice>
  );
}

interface ShopNoticesProps {
  shop: Shop;
  openOrder: OpenOrder | null;
  /** This page, to come back to after dropping the open order. */
  here: string;
}

export function ShopNotices({
  shop,
  openOrder,
  here,
}: ShopNoticesProps): VNode {
  const closed = closedNote(shop);
  return (
    <>
      {closed && (
        <Notice {...closed}>
          <p>{closed.detail}</p>
        </Notice>
      )}
      {openOrder && <OpenOrderNotice {...openOrder} here={here} />}
    </>
  );
}

export function ChangesNotice({
  changes,
  totalKobo,
}: Pick<Quote, 'changes' | 'totalKobo'>): VNode | null {
  return changes.length === 0 ? null : (
    <Notice tone="waiting" icon="alert" title={shopWords.changed}>
      {changes.map(change => (
        <p>{change}.</p>
      ))}
      {totalKobo > 0 && (
        <p>
          The total is now <b>{formatNaira(totalKobo)}</b>.
        </p>
      )}
    </Notice>
  );
}

export function ProtectionNotice({
  isProtected,
}: {
  isProtected: boolean;
}): VNode {
  const { detail, ...look } = protectionNote(isProtected);
  return (
    <Notice {...look}>
      <p>{detail}</p>
      {/* In a new tab, so that a half-filled form is kept. */}
      <a class="more" href="/help" target="_blank">
        Help and safety
      </a>
    </Notice>
  );
}
