import {uniq} from 'es-toolkit/array';
import {isCompleteName} from '../matching/alias';
import {isSameBusiness} from '../pickups/eligibility';
import {getDisplayName} from '../recipients/displayName';
import {addHouseholdName, hasName} from '../recipients/household';
import {MAX_ALIAS_COUNT, MAX_HOUSEHOLD_NAME_COUNT, type Recipient} from '../recipients/recipient';
import {areLocationsDifferent} from '../rosterImport/identity';
import {AppError} from '../shared/errors';

/** A name with an initial does not become an alias, because it could fit someone else. */
function addNames(kept: Recipient, merged: Recipient): Recipient {
  const combined = {...kept};
  for (const name of [merged.name, getDisplayName(merged), ...merged.aliases]) {
    if (isCompleteName(name) && !hasName(combined, name)) combined.aliases = [...combined.aliases, name];
  }
  for (const name of merged.householdNames) combined.householdNames = addHouseholdName(combined, name);
  return combined;
}

/** A building and a unit of two different locations would name a third. */
function getLocation(kept: Recipient, merged: Recipient): Pick<Recipient, 'building' | 'unit'> {
  const {building, unit} = areLocationsDifferent(kept, merged) ? kept : merged;
  return {building: kept.building ?? building, unit: kept.unit ?? unit};
}

/** Prefers the kept record's. A record that designated the other would now designate itself. */
function getDesignation(kept: Recipient, merged: Recipient): Pick<Recipient, 'designatedPickupId' | 'designatedBy'> {
  const designator = [kept, merged].find(
    ({designatedPickupId: id}) => id !== null && id !== kept.id && id !== merged.id,
  );
  return {designatedPickupId: designator?.designatedPickupId ?? null, designatedBy: (designator ?? kept).designatedBy};
}

function getLaterAbsence(kept: Recipient, merged: Recipient): Pick<Recipient, 'awayUntil' | 'awaySetBy'> {
  const {awayUntil, awaySetBy} = (merged.awayUntil ?? 0) > (kept.awayUntil ?? 0) ? merged : kept;
  return {awayUntil, awaySetBy};
}

/** Returns `kept` with the names of `merged`, and with each of its details that `kept` lacks. */
export function combineRecipients(kept: Recipient, merged: Recipient): Recipient {
  const archived = kept.archived && merged.archived;
  const combined = {
    ...addNames(kept, merged),
    ...getLocation(kept, merged),
    ...getDesignation(kept, merged),
    ...getLaterAbsence(kept, merged),
    preferredName: kept.preferredName ?? merged.preferredName,
    email: kept.email ?? merged.email,
    phone: kept.phone ?? merged.phone,
    externalId: kept.externalId ?? merged.externalId,
    businessName: kept.businessName ?? merged.businessName,
    deskNote: uniq([kept.deskNote, merged.deskNote].filter(Boolean)).join(' · ') || null,
    archived,
    forwardAddress: archived ? (kept.forwardAddress ?? merged.forwardAddress) : null,
  };
  return {...combined, isMailContact: kept.isMailContact || (merged.isMailContact && isSameBusiness(combined, merged))};
}

export function assertNamesWithinLimits({id, aliases, householdNames}: Recipient): void {
  if (aliases.length <= MAX_ALIAS_COUNT && householdNames.length <= MAX_HOUSEHOLD_NAME_COUNT) return;
  const counts = `${aliases.length} aliases and ${householdNames.length} household names`;
  throw new AppError('invalid_request', `Recipient ${id} would have ${counts}`, {
    problem: `One record holds ${MAX_ALIAS_COUNT} other names and ${MAX_HOUSEHOLD_NAME_COUNT} household members. Remove some first`,
  });
}

/** Returns what remains of `merged`: enough to name it in old requests, and for an import to find its successor. */
export function markMerged(merged: Recipient, keptId: string): Recipient {
  return {
    ...merged,
    archived: true,
    mergedIntoId: keptId,
    isMergePending: true,
    isMailContact: false,
    designatedPickupId: null,
  };
}
