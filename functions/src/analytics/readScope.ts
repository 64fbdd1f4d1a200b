import {getMailroom} from '@postnook/domain/mailrooms/mailroom';
import {getOrganisation, type Database} from '../shared/database';

/** Returns the organisation and the mailroom that a request names. Throws `not_found` for an unknown `mailroomId`. */
export async function readScope(database: Database, orgId: string, mailroomId: string | null) {
  const organisation = await getOrganisation(database, orgId);
  return {organisation, mailroom: mailroomId === null ? null : getMailroom(organisation, mailroomId)};
}
