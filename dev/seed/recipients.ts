import type {Faker} from '@faker-js/faker';
import {buildRecipient, type Recipient} from '@postnook/domain/recipients/recipient';
import {previewRoster} from '@postnook/functions/recipients/roster/previewRoster';
import {readFixture} from '../testing/fixtures';

const BUSINESS_NAMES = ['Lumen Labs', 'Fern & Field Studio', 'Northgate Legal'];

/** Returns the people whom the sample labels in dev/fixtures are for, and invented ones up to `recipientCount`. */
export async function buildRecipients(
  faker: Faker,
  orgId: string,
  recipientCount: number,
  updatedAt: number,
): Promise<Recipient[]> {
  const {recipients: samplePeople} = await previewRoster(await readFixture('labels/recipients.csv'));
  const inventedPeople = Array.from({length: recipientCount - samplePeople.length}, (_, index) => {
    const [firstName, lastName] = [faker.person.firstName(), faker.person.lastName()];
    return {
      name: `${firstName} ${lastName}`,
      email: `${firstName}.${lastName}${index}@example.com`.toLowerCase().replace(/[^\w.@]/g, ''),
      unit: `${faker.number.int({min: 1, max: 24})}${faker.helpers.arrayElement([...'ABCDEFGH'])}`,
      businessName: index < 12 ? BUSINESS_NAMES[index % BUSINESS_NAMES.length] : null,
    };
  });

  const recipients = [...samplePeople, ...inventedPeople].map(({name, email, unit, businessName}) =>
    buildRecipient({
      id: faker.string.uuid(),
      orgId,
      name,
      email,
      unit: unit ?? null,
      businessName: businessName ?? null,
      updatedAt,
    }),
  );
  // The first person of each business collects for it.
  return recipients.map(recipient => {
    const collector = recipient.businessName && recipients.find(other => other.businessName === recipient.businessName);
    return collector && collector !== recipient ? {...recipient, designatedPickupId: collector.id} : recipient;
  });
}
