import {planImport} from '@postnook/domain/rosterImport/importPlan';
import {getMappingProblem} from '@postnook/domain/rosterImport/roster';
import {parseRoster} from './parseRoster';
import {createRosterError} from './rosterError';

/** Returns what importing the file into an empty roster would add and skip. The recipients have no ids. */
export async function previewRoster(bytes: Buffer) {
  const roster = await parseRoster(bytes);
  const mappingProblem = getMappingProblem(roster.mapping);
  if (mappingProblem) throw createRosterError(mappingProblem);
  const {additions, skippedRows} = planImport(roster, []);
  return {recipients: additions.map(({updated}) => updated), skippedRows};
}
