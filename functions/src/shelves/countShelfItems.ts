import {getItemCriteria} from '@postnook/domain/items/itemFilter';
import {getMailroom} from '@postnook/domain/mailrooms/mailroom';
import {countShelfItemsCallable} from '@postnook/domain/shelves/callables';
import {difference, sumBy} from 'es-toolkit';
import {countMatchingItems, type ItemQuery} from '../analytics/analyticsQueries';
import {getOrganisation} from '../shared/database';
import {defineHandler} from '../shared/handler';
import {buildMailroomItemsQuery} from './shelfItems';

/** Bounds the sequential queries for a desk that types a new shelf name for each package. */
const MAX_CONSECUTIVE_NAME_COUNT = 100;

/**
 * Returns the shelf names in `items` other than `knownNames`, each of which must occur in `items`. Firestore has no
 * GROUP BY, so this seeks past each name in the index. The gaps between the known names are scanned in parallel.
 */
async function listOtherShelves(items: ItemQuery, knownNames: string[]): Promise<string[]> {
  const query = items.orderBy('location').orderBy('receivedAt', 'desc').limit(1);

  async function listNamesAfter(knownName: string): Promise<string[]> {
    const names: string[] = [];
    while (names.length < MAX_CONSECUTIVE_NAME_COUNT) {
      const {docs} = await query.where('location', '>', names.at(-1) ?? knownName).get();
      const name: string | undefined = docs[0]?.get('location');
      if (name === undefined || knownNames.includes(name)) break;
      names.push(name);
    }
    return names;
  }

  return (await Promise.all(['', ...knownNames].map(listNamesAfter))).flat().sort();
}

export const countShelfItems = defineHandler(countShelfItemsCallable, async ({database, getTime}, {orgId}, request) => {
  const organisation = await getOrganisation(database, orgId);
  const {staleDays, timeZone} = organisation;
  const {shelves} = getMailroom(organisation, request.mailroomId);
  const items = buildMailroomItemsQuery(database, organisation, request.mailroomId);
  const criteria = getItemCriteria({...request.filter, shelf: null}, {staleDays, timeZone, now: getTime()});
  const countShelf = async (name: string | null) => ({
    name,
    count: await countMatchingItems(items, {...criteria, location: name}),
  });

  const [totalCount, noShelf, listed] = await Promise.all([
    countMatchingItems(items, criteria),
    countShelf(null),
    Promise.all(shelves.map(countShelf)),
  ]);
  if (noShelf.count + sumBy(listed, ({count}) => count) >= totalCount) return {counts: [...listed, noShelf]};

  const knownNames = shelves.filter((_name, index) => listed[index]?.count);
  const otherNames = await listOtherShelves(items.where('status', 'in', criteria.statuses), knownNames);
  const unlisted = await Promise.all(difference(otherNames, shelves).map(countShelf));
  return {counts: [...listed, ...unlisted.filter(({count}) => count > 0), noShelf]};
});
