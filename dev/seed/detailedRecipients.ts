import type {Recipient} from '@postnook/domain/recipients/recipient';
import {DAY_MS} from '@postnook/domain/shared/time';
import type {createFixtures} from '../testing/fixtures';

/** Adds one recipient for each optional detail and status, and the items that show them. */
export async function seedDetailedRecipients({addItem, addRecipient}: ReturnType<typeof createFixtures>, now: number) {
  const guest = await addRecipient({name: 'Rosa Vega', email: null, isGuest: true});
  const addResident = (name: string, fields: Partial<Recipient>) =>
    addRecipient({name, email: `${name.toLowerCase().replace(' ', '.')}@example.com`, ...fields});

  const recipients = await Promise.all([
    addResident('Ingrid Halvorsen', {unit: '12A', householdNames: ['Nils Halvorsen'], designatedPickupId: guest.id}),
    addResident('Edith Vane', {unit: '10A', email: null, phone: '614 555 0123', deskNote: 'Carry heavy boxes up.'}),
    addResident('Samantha Adeyemi', {building: 'Annex', unit: '214', preferredName: 'Sam', externalId: 'S204417'}),
    addResident('Theo Brandt', {unit: '7C', awayUntil: now + 14 * DAY_MS}),
    addResident('Otto Lind', {unit: '8F', archived: true, forwardAddress: '12 Elm Street\nDayton, OH 45402'}),
    addResident('Mina Castellan', {unit: '3G', businessName: 'Lumen Labs', isMailContact: true}),
  ]);
  const [household, recipientWithoutEmail] = recipients;
  const itemFields = {status: 'awaiting_notification', carrier: 'UPS', location: 'A1'} as const;
  const items = await Promise.all([
    addItem({
      ...itemFields,
      recipientId: household.id,
      recipientNameRaw: 'Nils Halvorsen',
      householdName: 'Nils Halvorsen',
    }),
    addItem({...itemFields, recipientId: recipientWithoutEmail.id, isInPerson: true, recipientNameRaw: 'Edith Vane'}),
  ]);
  return {recipients, itemCount: items.length};
}
