import {Clock, MapPin, Truck} from 'lucide-react';
import {IN_TRANSIT_ADVICE, type CollectionPoint} from '../../mail/collectionPoints';

export function CollectionPoints({points}: {points: CollectionPoint[]}) {
  return points.map(({title, itemCount, directions, openingHours, isInTransit}, index) => (
    <div key={index} className="note collection-point">
      {isInTransit ? <Truck /> : <MapPin />}
      <div>
        <strong>{title}</strong>
        {itemCount && <small>{itemCount}</small>}
        {isInTransit && <small>{IN_TRANSIT_ADVICE}</small>}
        {!isInTransit && directions && <small>{directions}</small>}
        {!isInTransit && openingHours && (
          <small className="opening-hours">
            <Clock aria-label="Opening hours" />
            {openingHours}
          </small>
        )}
      </div>
    </div>
  ));
}
