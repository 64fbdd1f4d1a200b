import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildItem} from '../items/item';
import {compareNewestFirst, mergeItems} from '../items/itemOrder';
import {getSearchTokens} from '../items/searchTokens';
import {buildRecipient} from '../recipients/recipient';
import {filterSearchResults, getSearchedBackTo, partitionByUnit, searchItems} from './searchItems';
import {SEARCH_MODES, findMatchedValues, isTrackingSuffixTooShort} from './searchQuery';

/** An in-memory index that counts reads as Firestore bills them: one at least, and one for the rules' lookup. */
function createMailroom(itemFields, recipientFields = []) {
  const items = itemFields
    .map((fields, index) => buildItem({id: `item-${index}`, direction: 'inbound', receivedAt: index, ...fields}))
    .sort(compareNewestFirst);
  const tokensByItem = new Map(items.map(item => [item, new Set(getSearchTokens(item))]));
  const recipientsById = new Map(recipientFields.map(fields => [fields.id, buildRecipient(fields)]));
  const selectItems = tokens => items.filter(item => tokens.some(token => tokensByItem.get(item).has(token)));
  const billing = {readCount: 0};

  const index = {
    async findItems(tokens, cursor, limit) {
      expect(tokens.length).toBeLessThanOrEqual(30);
      const page = selectItems(tokens)
        .filter(item => !cursor || compareNewestFirst(item, cursor) > 0)
        .slice(0, limit);
      billing.readCount += Math.max(page.length, 1) + 1;
      return page;
    },
    async countItems(tokens, limit) {
      billing.readCount += 2;
      return Math.min(selectItems(tokens).length, limit);
    },
  };
  const search = (query, progress) =>
    searchItems(index, recipientsById, {mode: 'all', includeVoided: false, ...query}, progress);
  return {items, recipientsById, billing, search};
}

function createList(length, createEntry) {
  return Array.from({length}, (_, index) => createEntry(index));
}

const getIds = page => page.items.map(item => item.id);

const LABEL = {
  carrier: 'Canada Post',
  trackingNumber: '1Z999AA10123456784',
  forwardTrackingNumber: '277137250437',
  retailer: 'Staples',
  senderName: 'Müller International',
  senderAddress: '550 Pendant Drive',
  recipientNameRaw: 'C. O’Keefe',
  unitRaw: '4-B',
  recipientId: 'conor',
};
const CONOR = {id: 'conor', name: "Conor O'Keefe", unit: '12C', businessName: 'Northwind', aliases: ['Con Keefe']};

test.each([
  ['carrier', 'post can'],
  ['retailer', 'STAP'],
  ['sender', 'muller'],
  ['sender', 'international'],
  ['senderAddress', '550 pend'],
  ['recipient', 'okeefe'],
  ['recipient', 'conor'],
  ['recipient', 'keefe'],
  ['recipient', 'northwind'],
  ['unit', '4b'],
  ['unit', '12-c'],
  ['trackingNumber', '6784'],
  ['trackingNumber', '1z 999 aa1 01 2345 6784'],
  ['all', '1Z 999 AA1 01 2345 6784'],
  ['all', 'staples 6784'],
  ['trackingNumber', '2771 3725 0437'],
  ['all', 'staples 0437'],
  ['all', 'conor canada'],
  ['all', '12c'],
  ['all', 'Unit 12C'],
  ['all', 'conor apt 12 c'],
  ['unit', 'Unit 12C'],
  ['unit', 'Suite #4B'],
  ['all', 'North Wind'],
  ['retailer', 'Sta Ples'],
  ['recipient', 'O Keefe'],
])('mode %s finds the item by "%s"', async (mode, text) => {
  const {search} = createMailroom([LABEL], [CONOR]);

  expect(getIds(await search({mode, text}))).toEqual(['item-0']);
});

test.each([
  ['carrier', 'staples'],
  ['carrier', 'anada'],
  ['sender', 'internationale'],
  ['sender', 'conor'],
  ['trackingNumber', '784'],
  ['trackingNumber', '1Z888AA10123456784'],
  ['all', 'conor fedex'],
  ['all', ' -- '],
  ['all', 'Unit 16D'],
  ['retailer', 'office staples'],
])('mode %s does not find the item by "%s"', async (mode, text) => {
  const {search} = createMailroom([LABEL], [CONOR]);

  expect(getIds(await search({mode, text}))).toEqual([]);
});

test('finds a renamed recipient’s items under the new name', async () => {
  const {search} = createMailroom(
    [{recipientNameRaw: 'Ana Ruiz', recipientId: 'ana'}],
    [{id: 'ana', name: 'Ana Novak'}],
  );

  expect(getIds(await search({mode: 'recipient', text: 'ana novak'}))).toEqual(['item-0']);
});

test('sender mode finds the outbound items of a person on the roster', async () => {
  const {search} = createMailroom([{recipientId: 'conor'}, {recipientId: 'conor', direction: 'outbound'}], [CONOR]);

  expect(getIds(await search({mode: 'sender', text: 'conor'}))).toEqual(['item-1']);
});

test.each([
  [false, []],
  [true, ['item-0']],
])('with includeVoided %s a voided item gives %j', async (includeVoided, expectedIds) => {
  const {search} = createMailroom([{carrier: 'UPS', status: 'voided'}]);

  expect(getIds(await search({text: 'ups', includeVoided}))).toEqual(expectedIds);
});

test('looks up the rarest of several words', async () => {
  const {search} = createMailroom([
    {retailer: 'Amazon', recipientNameRaw: 'Li Wu'},
    ...createList(500, () => ({retailer: 'Amazon'})),
  ]);

  expect(getIds(await search({text: 'amazon wu'}))).toEqual(['item-0']);
});

test('finds one person’s old item among many people with the same names', async () => {
  const namesakes = createList(600, index => ({id: `person-${index}`, name: index % 2 ? 'Ana Diaz' : 'Leo Ruiz'}));
  const {search} = createMailroom(
    [{recipientId: 'ana'}, ...namesakes.map(({id, name}) => ({recipientId: id, recipientNameRaw: name}))],
    [...namesakes, {id: 'ana', name: 'Ana Ruiz'}],
  );

  expect(getIds(await search({text: 'ana ruiz'}))).toEqual(['item-0']);
});

test('finds the old item of unit 2 among the newer ones of 300 units that start with 2', async () => {
  const neighbors = createList(300, index => ({id: `person-${index}`, name: 'Sam Smith', unit: `2${index}`}));
  const {search, recipientsById} = createMailroom(
    [{recipientId: 'ana'}, ...neighbors.map(({id, unit}) => ({recipientId: id, unitRaw: unit}))],
    [...neighbors, {id: 'ana', name: 'Ana Ruiz', unit: '2'}],
  );
  const query = {mode: 'all', text: 'Unit 2'};

  const {items} = await search(query);

  expect(partitionByUnit(items, recipientsById, query).unitItems).toMatchObject([{id: 'item-0'}]);
});

test.each([
  ['conor', ['name']],
  ['pendant 6784', ['senderAddress', 'trackingNumber']],
  ['northwind muller', ['businessName', 'senderName']],
])('"%s" matches the fields %j', (text, expectedFields) => {
  const values = findMatchedValues(buildItem(LABEL), buildRecipient(CONOR), {mode: 'all', text});

  expect(values.map(value => value.field)).toEqual(expectedFields);
});

test.each([
  ['all', '784', true],
  ['all', '6784', false],
  ['all', 'ups', false],
  ['trackingNumber', 'A4', true],
  ['unit', '784', false],
])('in mode %s, "%s" is too short for a tracking number: %s', (mode, text, isTooShort) => {
  expect(isTrackingSuffixTooShort({mode, text})).toBe(isTooShort);
});

function createSparseMailroom() {
  return createMailroom([
    {carrier: 'UPS', retailer: 'Amazon'},
    ...createList(600, index => (index % 2 ? {carrier: 'UPS'} : {retailer: 'Amazon'})),
  ]);
}

test('stops after 200 documents and reports how far back it searched', async () => {
  const page = await createSparseMailroom().search({text: 'amazon ups'});

  expect([getIds(page), getSearchedBackTo(page)]).toEqual([[], 201]);
});

test('continues with older items from where it stopped', async () => {
  const {search} = createSparseMailroom();

  const page = await search({text: 'amazon ups'}, await search({text: 'amazon ups'}));

  expect([getIds(page), getSearchedBackTo(page)]).toEqual([['item-0'], null]);
});

test.each([0, 1, 30, 100, 210, 1000])('a word that %i people share costs at most 100 reads', async personCount => {
  const people = createList(personCount, index => ({id: `person-${index}`, name: 'Sam Smith'}));
  const {search, billing} = createMailroom(
    createList(1000, index => ({recipientNameRaw: 'Sam Smith', recipientId: `person-${index % 300}`})),
    people,
  );

  await search({text: 'smith'});

  expect(billing.readCount).toBeLessThanOrEqual(100);
});

test('reports that it skipped the roster when more than 210 people match', async () => {
  const {search} = createMailroom(
    [],
    createList(211, index => ({id: `person-${index}`, name: 'Sam Smith'})),
  );

  expect(await search({text: 'smith'})).toMatchObject({isRosterSkipped: true});
});

test('paging to the end finds exactly the items that match', async () => {
  const wordArbitrary = fc.constantFrom(
    'unit',
    'a',
    'na',
    'an',
    'Ana',
    'Anaïs',
    'ruiz',
    '4-B',
    '4b',
    '1234',
    '00991234',
    'international',
  );
  const textArbitrary = fc.array(wordArbitrary, {minLength: 1, maxLength: 2}).map(words => words.join(' '));
  const itemArbitrary = fc.record({
    direction: fc.constantFrom('inbound', 'outbound'),
    receivedAt: fc.nat(20),
    carrier: textArbitrary,
    senderName: textArbitrary,
    recipientNameRaw: textArbitrary,
    unitRaw: wordArbitrary,
    trackingNumber: textArbitrary,
    recipientId: fc.nat(50).map(index => `person-${index}`),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(itemArbitrary, {maxLength: 120, size: 'max'}),
      fc.array(fc.record({name: textArbitrary, unit: wordArbitrary}), {maxLength: 50, size: 'max'}),
      fc.record({text: textArbitrary, mode: fc.constantFrom(...SEARCH_MODES)}),
      async (itemFields, people, query) => {
        const recipientFields = people.map((person, index) => ({id: `person-${index}`, ...person}));
        const {items, recipientsById, search} = createMailroom(itemFields, recipientFields);

        const pages = [await search(query)];
        while (pages.at(-1).scans.length > 0) pages.push(await search(query, pages.at(-1)));

        const expectedItems = filterSearchResults(items, recipientsById, query);
        expect(mergeItems(pages.flatMap(page => page.items))).toEqual(expectedItems);
      },
    ),
    {seed: 4, numRuns: 100},
  );
});

test.each(['418', '#418', ' 0418 '])('"%s" finds the open package with that number, and no closed one', async text => {
  const {search} = createMailroom([
    {packageNumber: 418},
    {packageNumber: 418, status: 'picked_up'},
    {packageNumber: 4180},
  ]);

  expect(getIds(await search({text}))).toEqual(['item-0']);
});

test('an old package is found by its number although many newer labels contain it', async () => {
  const {search} = createMailroom([{packageNumber: 12}, ...createList(300, () => ({senderAddress: '12 Ridge Ave'}))]);

  expect(getIds(await search({text: '12'}))).toContain('item-0');
});

test.each([
  ['all', 'a3', ['item-0']],
  ['all', 'Shelf A-3', ['item-0']],
  ['shelf', 'cage', ['item-1']],
  ['unit', 'a3', []],
])('in mode %s, "%s" finds the open items of that shelf: %j', async (mode, text, expectedIds) => {
  const {search} = createMailroom([
    {location: 'A3'},
    {location: 'Oversize cage'},
    {location: 'A3', status: 'picked_up'},
  ]);

  expect(getIds(await search({mode, text}))).toEqual(expectedIds);
});
