import type {Item} from '@postnook/domain/items/item';
import {Column, Row, Text} from 'react-email';
import type {DraftContext} from '../draft';
import {formatItemDetail, formatItemTitle} from '../format';
import {findThumbnail, type InlineImage} from '../images';
import {DamageReport, type DamageReportData} from './DamageReport';
import {Caption} from './elements';
import {ImageColumn} from './ImageColumn';
import {TEXT_STYLES} from './theme';

const THUMBNAIL_SIZE = 52;

/** An e-mail lists at most this many items, which keeps its HTML under the 100 KB at which Gmail clips it. */
export const MAX_LISTED_ITEM_COUNT = 10;

export interface ItemSummaryData {
  title: string;
  detail: string;
  thumbnail: InlineImage | null;
  isPerishable?: boolean;
  damage?: DamageReportData | null;
}

export async function loadItemSummary(
  context: DraftContext,
  item: Item,
  businessName?: string | null,
): Promise<ItemSummaryData> {
  return {
    title: formatItemTitle(item),
    detail: formatItemDetail(item, context.organisation.timeZone, businessName),
    thumbnail: await findThumbnail(context, item),
  };
}

export function ItemSummary({summary: {title, detail, thumbnail, isPerishable, damage}}: {summary: ItemSummaryData}) {
  return (
    <>
      <Row>
        {thumbnail && <ImageColumn image={thumbnail} alt="Label" size={THUMBNAIL_SIZE} borderRadius={12} />}
        <Column>
          <Text style={TEXT_STYLES.title}>{title}</Text>
          <Caption>{detail}</Caption>
          {isPerishable && (
            <Caption>
              <strong>Perishable: please collect it today</strong>
            </Caption>
          )}
        </Column>
      </Row>
      {damage && <DamageReport damage={damage} />}
    </>
  );
}
