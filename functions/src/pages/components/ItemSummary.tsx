import type {Item} from '@postnook/domain/items/item';
import {Mail, Package, Pause, Search, Truck} from 'lucide-react';
import {formatDate, formatItemDetail, formatItemTitle} from '../../mail/format';

export interface ItemSummaryProps {
  item: Item;
  thumbnailUrl: string | null;
  damagePhotoUrls: string[];
  timeZone: string;
}

export function ItemSummary({item, thumbnailUrl, damagePhotoUrls, timeZone}: ItemSummaryProps) {
  const Icon = item.isLetter ? Mail : Package;
  return (
    <div className="item">
      <span className="thumbnail">{thumbnailUrl ? <img src={thumbnailUrl} alt="The label" /> : <Icon />}</span>
      <div>
        <strong>{formatItemTitle(item)}</strong>
        <small>{formatItemDetail(item, timeZone)}</small>
        {item.isDamaged && <small>{item.damageNote ? `Arrived damaged: ${item.damageNote}` : 'Arrived damaged'}</small>}
        {damagePhotoUrls.length > 0 && (
          <span className="damage-photos">
            {damagePhotoUrls.map((url, index) => (
              <img key={index} src={url} alt={`Damage photo ${index + 1}`} />
            ))}
          </span>
        )}
        {item.isMissing && (
          <span className="pill">
            <Search />
            Not found yet
          </span>
        )}
        {item.transfer && (
          <span className="pill">
            <Truck />
            In transit
          </span>
        )}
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
