import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildRecipient} from '../recipients/recipient';
import {
  buildCollector,
  buildHouseholdCollector,
  canCollectForBusiness,
  doesCodeCover,
  getCodeHolderIds,
  getCollectorRole,
  isSelectedByDefault,
  listCollectors,
} from './eligibility';

function buildPerson(id, fields = {}) {
  return buildRecipient({id, orgId: 'org', name: id, email: `${id}@example.com`, updatedAt: 0, ...fields});
}

const leo = buildPerson('leo');
const ana = buildPerson('ana', {businessName: 'Café Nord', designatedPickupId: 'leo'});
const ben = buildPerson('ben', {businessName: 'CAFE  NORD'});
const eve = buildPerson('eve', {businessName: 'Other Ltd'});
const roster = [leo, ana, ben, eve];

describe('getCollectorRole', () => {
  test.each([
    ['the addressee', ana, ana, 'recipient'],
    ['their designated person', leo, ana, 'designated'],
    ["a colleague's designated person, whatever the case and accents", leo, ben, 'business'],
    ['a colleague whom nobody designated', ben, ana, null],
    ["another business's designated person", leo, eve, null],
    ['the person who designated the addressee', ana, leo, null],
    ['an archived designated person', {...leo, archived: true}, ana, null],
    ['an archived addressee', {...ana, archived: true}, ana, 'recipient'],
  ])('gives the role of %s', (_description, person, addressee, expectedRole) => {
    expect(getCollectorRole(buildCollector(person, roster), addressee)).toBe(expectedRole);
  });

  test.each([
    ['their own recipient', {...leo, householdNames: ['Mia']}, 'household'],
    ['their recipient, after they left the household', leo, null],
    ['someone who designated their recipient', {...ana, householdNames: ['Mia']}, null],
  ])('gives the role of a member of a household who collects for %s', (_description, addressee, expectedRole) => {
    expect(getCollectorRole(buildHouseholdCollector(leo, 'Mia'), addressee)).toBe(expectedRole);
  });

  test.each([null, '', '  ', '-'])('groups nobody under the business name %j', businessName => {
    const collector = buildCollector(leo, [{...ana, businessName}]);

    expect(getCollectorRole(collector, {...ben, businessName})).toBeNull();
  });

  test('grants no business pickup through an archived designator', () => {
    expect(getCollectorRole(buildCollector(leo, [{...ana, archived: true}]), ben)).toBeNull();
  });
});

describe('codes', () => {
  test("accepts only the addressee's code outside a business", () => {
    const resident = {...ana, businessName: null};

    expect(getCodeHolderIds(buildCollector(leo, [resident]), resident)).toEqual(['ana']);
  });

  test.each([
    ['leo', true],
    ['ana', true],
    ['ben', false],
  ])("lets %s's code cover the whole business: %s", (holderId, isCovered) => {
    expect(doesCodeCover(holderId, buildCollector(leo, roster), [ana, ben])).toBe(isCovered);
  });
});

test.each([
  ['awaiting_pickup', 'ben', true],
  ['held', 'leo', true],
  ['held', 'ben', false],
  ['awaiting_notification', 'leo', false],
])("selects an item in status %s addressed to %s for leo's pickup: %s", (status, recipientId, isSelected) => {
  expect(isSelectedByDefault({status, recipientId}, 'leo')).toBe(isSelected);
});

test('lists the addressee before their designated person', () => {
  expect(listCollectors(ana, roster).map(({person}) => person.id)).toEqual(['ana', 'leo']);
});

describe('for any roster', () => {
  const ids = ['a', 'b', 'c', 'd', 'e'];
  const fields = fc.record({
    businessName: fc.constantFrom(null, ' ', 'Acme', 'ACME', 'Zenith'),
    designatedPickupId: fc.constantFrom(null, 'missing', ...ids),
    archived: fc.boolean(),
  });
  const rosters = fc.tuple(...ids.map(id => fields.map(values => buildPerson(id, values))));

  function assertForEveryPair(assertPair) {
    fc.assert(
      fc.property(rosters, people => {
        for (const person of people) {
          for (const addressee of people) assertPair(buildCollector(person, people), addressee, people);
        }
      }),
      {seed: 1},
    );
  }

  test('the screen lists exactly the collectors that the server allows', () => {
    assertForEveryPair((collector, addressee, people) => {
      const isListed = listCollectors(addressee, people).some(({person}) => person === collector.person);
      expect(isListed).toBe(getCollectorRole(collector, addressee) !== null);
    });
  });

  test('a person who is archived or whom nobody designated collects only their own items', () => {
    assertForEveryPair((collector, addressee) => {
      if (collector.designators.length > 0 && !collector.person.archived) return;
      expect(getCollectorRole(collector, addressee)).toBe(collector.person === addressee ? 'recipient' : null);
    });
  });

  test("another person's code releases an item only in a business pickup", () => {
    assertForEveryPair((collector, addressee) => {
      if (canCollectForBusiness(collector, addressee)) return;
      expect(getCodeHolderIds(collector, addressee)).toEqual([addressee.id]);
    });
  });
});
