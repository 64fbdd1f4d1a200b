import type {Faker} from '@faker-js/faker';
import {buildItem, type Item} from '@postnook/domain/items/item';
import {getMailroom} from '@postnook/domain/mailrooms/mailroom';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Recipient} from '@postnook/domain/recipients/recipient';

const CARRIERS = [
  {weight: 40, value: {carrier: 'Amazon', pattern: 'TBA############'}},
  {weight: 24, value: {carrier: 'USPS', pattern: '9400##################'}},
  {weight: 19, value: {carrier: 'UPS', pattern: '1Z???###03########'}},
  {weight: 12, value: {carrier: 'FedEx', pattern: '78##########'}},
  {weight: 3, value: {carrier: 'DHL', pattern: '##########'}},
  {weight: 2, value: {carrier: 'OnTrac', pattern: 'D100###########'}},
];
const RETAILERS = ['Target', 'Walmart', 'Wayfair', 'Chewy', 'Best Buy', 'Etsy', 'HelloFresh', null, null];

/** Returns an invented parcel for `recipient`, as it is once its label has been read. */
export function buildParcel(
  faker: Faker,
  organisation: Organisation,
  recipient: Recipient,
  fields: Pick<Item, 'mailroomId' | 'createdBy' | 'receivedAt'>,
): Item {
  const {carrier, pattern} = faker.helpers.weightedArrayElement(CARRIERS);
  const retailer = carrier === 'Amazon' ? 'Amazon' : faker.helpers.arrayElement(RETAILERS);
  const perishable = retailer === 'HelloFresh';
  return buildItem({
    ...fields,
    id: faker.string.uuid(),
    orgId: organisation.id,
    direction: 'inbound',
    extractionStatus: 'done',
    carrier,
    trackingNumber: faker.helpers.replaceSymbols(pattern),
    retailer,
    senderName: retailer ?? faker.person.fullName(),
    senderAddress: `${faker.location.streetAddress()}, ${faker.location.city()} ${faker.location.state({abbreviated: true})} ${faker.location.zipCode('#####')}`,
    recipientNameRaw: recipient.name,
    unitRaw: recipient.unit,
    location: perishable
      ? 'Fridge'
      : faker.helpers.arrayElement(
          getMailroom(organisation, fields.mailroomId).shelves.filter(shelf => shelf !== 'Fridge'),
        ),
    perishable,
  });
}
