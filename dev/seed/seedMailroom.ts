import {Faker, base, en} from '@faker-js/faker';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import {addRecipientIndexFields} from '@postnook/functions/recipients/recipientIndexFields';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import {createFixtures} from '../testing/fixtures';
import {FRONT_DESK, NORTH_HALL, type OrganisationFields} from '../testing/mailrooms';
import {seedBusinessMail} from './businessMail';
import {seedDetailedRecipients} from './detailedRecipients';
import {seedHistory} from './history';
import {SEED_LOGINS, SEED_ORG_ID} from './logins';
import {seedOutboundItems} from './outboundItems';
import {buildRecipients} from './recipients';
import {seedShelfChecks} from './shelfChecks';
import {seedTransfer} from './transfers';
import {seedUncollectedItems} from './uncollectedItems';

const SAMPLE_SHELVES = ['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3', 'C1', 'C2', 'Fridge'];

export const SAMPLE_MAILROOMS = [
  {...FRONT_DESK, shelves: SAMPLE_SHELVES},
  {...NORTH_HALL, shelves: ['N1', 'N2', 'N3', 'Fridge']},
];

export const SAMPLE_ORGANISATION_FIELDS: OrganisationFields = {
  brandColor: '#14634E',
  senderName: 'Harlow Commons Front Desk',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  shelves: SAMPLE_SHELVES,
};

interface SeedSize {
  recipientCount: number;
  dayCount: number;
}

/** Fills an organisation with invented recipients and parcels, the same ones for the same organisation id. */
export async function seedMailroom(
  dependencies: Dependencies,
  organisation: Organisation,
  staffUsers: StaffUser[],
  size: SeedSize,
) {
  const {database, getTime} = dependencies;
  const faker = new Faker({locale: [en, base]});
  faker.seed([...Buffer.from(organisation.id)]);

  const recipients = await buildRecipients(faker, organisation.id, size.recipientCount, getTime());
  const batch = database.firestore.batch();
  for (const recipient of recipients)
    batch.set(database.recipients.doc(recipient.id), addRecipientIndexFields(recipient));
  await batch.commit();

  const actors = staffUsers.map(({id, displayName}) => ({id, name: displayName}));
  return {
    recipients,
    itemCount: await seedHistory(dependencies, {faker, organisation, recipients, actors, dayCount: size.dayCount}),
  };
}

/** Creates everything that `npm run dev` starts with. */
export async function seedDevData(dependencies: Dependencies) {
  const harlow = createFixtures(dependencies, SEED_ORG_ID);
  const organisation = await harlow.addOrganisation({...SAMPLE_ORGANISATION_FIELDS, mailrooms: SAMPLE_MAILROOMS});
  const staffUsers = await Promise.all([
    harlow.addStaffUser({email: SEED_LOGINS.admin.email, displayName: 'Alex Moreno', role: 'admin'}),
    harlow.addStaffUser({email: SEED_LOGINS.staff.email, displayName: 'Jo Marsh'}),
  ]);

  const newtown = createFixtures(dependencies, 'newtown-works');
  await newtown.addOrganisation({
    name: 'Newtown Works',
    senderName: 'Newtown Works',
    replyToEmail: SEED_LOGINS.newAdmin.email,
    createdAt: dependencies.getTime(),
  });
  await newtown.addStaffUser({email: SEED_LOGINS.newAdmin.email, displayName: 'Sam Okoye', role: 'admin'});

  const {email, password} = SEED_LOGINS.noOrganisation;
  await dependencies.auth.createUser({email, password});

  const plain = await seedMailroom(dependencies, organisation, staffUsers, {recipientCount: 300, dayCount: 90});
  await seedTransfer(dependencies, staffUsers[1], NORTH_HALL.id);
  await seedShelfChecks(dependencies, organisation, staffUsers[1]);
  const detailed = await seedDetailedRecipients(harlow, dependencies.getTime());
  const outboundItems = await seedOutboundItems(harlow, plain.recipients, dependencies.getTime());
  const letterCount = await seedBusinessMail(dependencies, plain.recipients);
  const uncollectedItems = await seedUncollectedItems(harlow, plain.recipients, dependencies.getTime());
  const itemCount = plain.itemCount + letterCount + detailed.itemCount + outboundItems.length + uncollectedItems.length;
  return {recipients: [...plain.recipients, ...detailed.recipients], itemCount};
}
