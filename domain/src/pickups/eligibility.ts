import type {Item} from '../items/item';
import {getAddresseeName} from '../recipients/displayName';
import {getBusinessKey, type Recipient} from '../recipients/recipient';

/** The statuses that a pickup can close. An item that awaits notification is first marked "Told in person". */
export const COLLECTABLE_STATUSES = ['awaiting_pickup', 'held', 'awaiting_notification'] as const;

/** Why a person may collect an addressee's items. */
type CollectorRole = 'recipient' | 'household' | 'designated' | 'business';

export interface Collector {
  person: Recipient;
  /** The member of `person`'s household who is at the desk, or `null` for `person`. They collect only `person`'s items. */
  householdName: string | null;
  /** The recipients whose designated pickup person is `person`. */
  designators: Recipient[];
}

export function isSameBusiness(first: Recipient, second: Recipient): boolean {
  const businessKey = getBusinessKey(first.businessName);
  return businessKey !== null && businessKey === getBusinessKey(second.businessName);
}

export function buildCollector(person: Recipient, roster: Recipient[]): Collector {
  return {
    person,
    householdName: null,
    designators: roster.filter(recipient => recipient.designatedPickupId === person.id),
  };
}

export function buildHouseholdCollector(person: Recipient, householdName: string): Collector {
  return {person, householdName, designators: []};
}

/** Returns the name that screens show for `collector`. */
export function getCollectorName(collector: Collector): string {
  return getAddresseeName(collector, collector.person);
}

/** Returns the designators through whom `collector` may collect for the whole of `addressee`'s business. */
function getBusinessDesignators({person, designators}: Collector, addressee: Recipient): Recipient[] {
  if (person.archived) return [];
  return designators.filter(designator => !designator.archived && isSameBusiness(designator, addressee));
}

export function canCollectForBusiness(collector: Collector, addressee: Recipient): boolean {
  return getBusinessDesignators(collector, addressee).length > 0;
}

/** Returns `null` when `collector` may not collect for `addressee`. An archived person collects only their own items. */
export function getCollectorRole(collector: Collector, addressee: Recipient): CollectorRole | null {
  const {person, householdName} = collector;
  if (householdName !== null) {
    return person.id === addressee.id && addressee.householdNames.includes(householdName) ? 'household' : null;
  }
  if (person.id === addressee.id) return 'recipient';
  if (person.id === addressee.designatedPickupId && !person.archived) return 'designated';
  return canCollectForBusiness(collector, addressee) ? 'business' : null;
}

/** Returns everyone who may collect for `addressee`: the addressee, their household, and then the people of `roster`. */
export function listCollectors(addressee: Recipient, roster: Recipient[]): (Collector & {role: CollectorRole})[] {
  const colleagues = roster.filter(recipient => recipient.designatedPickupId && isSameBusiness(recipient, addressee));
  const candidateIds = new Set([
    addressee.id,
    addressee.designatedPickupId,
    ...colleagues.map(colleague => colleague.designatedPickupId),
  ]);
  const candidates = [...candidateIds].flatMap(candidateId => {
    const person = roster.find(recipient => recipient.id === candidateId);
    if (!person) return [];
    return [
      buildCollector(person, roster),
      ...person.householdNames.map(name => buildHouseholdCollector(person, name)),
    ];
  });
  return candidates.flatMap(collector => {
    const role = getCollectorRole(collector, addressee);
    return role ? [{...collector, role}] : [];
  });
}

/**
 * Returns the recipients whose code releases `addressee`'s items to `collector`: the addressee, and for a business
 * pickup also the collector and the members of the business who designated them.
 */
export function getCodeHolders(collector: Collector, addressee: Recipient): Recipient[] {
  const designators = getBusinessDesignators(collector, addressee);
  const businessHolders = designators.length > 0 ? [collector.person, ...designators] : [];
  return [...new Map([addressee, ...businessHolders].map(holder => [holder.id, holder])).values()];
}

export function getCodeHolderIds(collector: Collector, addressee: Recipient): string[] {
  return getCodeHolders(collector, addressee).map(holder => holder.id);
}

export function doesCodeCover(codeHolderId: string, collector: Collector, addressees: Recipient[]): boolean {
  return addressees.every(addressee => getCodeHolderIds(collector, addressee).includes(codeHolderId));
}

/** A colleague's held item stays held. A missing item, or one that nobody has been told of, needs a tap. */
export function isSelectedByDefault(item: Item, collectorId: string): boolean {
  if (item.isMissing) return false;
  return item.status === 'awaiting_pickup' || (item.status === 'held' && item.recipientId === collectorId);
}
