import type {Item} from '@postnook/domain/items/item';
import {Fragment} from 'react';
import type {DraftContext} from '../draft';
import {Divider, Paragraph} from './elements';
import {ItemSummary, MAX_LISTED_ITEM_COUNT, loadItemSummary, type ItemSummaryData} from './ItemSummary';

/** Loads as many of `items` as an e-mail lists. */
export function loadItemSummaries(context: DraftContext, items: Item[]): Promise<ItemSummaryData[]> {
  return Promise.all(items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => loadItemSummary(context, item)));
}

export function ItemList({summaries, itemCount}: {summaries: ItemSummaryData[]; itemCount: number}) {
  return (
    <>
      {summaries.map((summary, index) => (
        <Fragment key={index}>
          <ItemSummary summary={summary} />
          <Divider />
        </Fragment>
      ))}
      {itemCount > summaries.length && <Paragraph>{`And ${itemCount - summaries.length} more.`}</Paragraph>}
    </>
  );
}
