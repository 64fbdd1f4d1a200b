import type {Item} from '@postnook/domain/items/item';
import {Package, Pause} from 'lucide-react';
import {formatDate, formatItemDetail, formatItemTitle} from '../../mail/format';

export interface ItemSummaryProps {
  item: Item;
  thumbnailUrl: string | null;
  timeZone: string;
}

export function ItemSummary({item, thumbnailUrl, timeZone}: ItemSummaryProps) {
  return (
    <div className="item">
      <span className="thumbnail">{thumbnailUrl ? <img src={thumbnailUrl} alt="The label" /> : <Package />}</span>
      <div>
        <strong>{formatItemTitle(item)}</strong>
        <small>{formatItemDetail(item, timeZone)}</small>
        {item.isDamaged && <small>{item.damageNote ? `Arrived damaged: ${item.damageNote}` : 'Arrived damaged'}</small>}
        {item.status === 'held' && (
          <span className="pill">
            <Pause />
            {item.holdUntil ? `Held until ${formatDate(item.holdUntil, timeZone)}` : 'On hold'}
          </span>
        )}
      </div>
    </div>
  );
}
