// Usage: npm run --silent roster:parse -- <file>
// Prints, as one JSON object, what the import would read from a CSV file.
import {getMappingProblem} from '@postnook/domain/recipients/roster';
import {readFileSync} from 'node:fs';
import {parseRoster} from '../src/recipients/roster/parseRoster';

function describeRoster(filePath: string | undefined) {
  if (!filePath) throw new Error('Usage: npm run --silent roster:parse -- <file>');
  const {mapping, recipients, skippedRows} = parseRoster(readFileSync(filePath));
  const mappingProblem = getMappingProblem(mapping);
  if (mappingProblem) throw new Error(mappingProblem);
  return {
    recipients: recipients.map(({rowNumber, ...details}) => details),
    skippedRows: skippedRows.map(({rowNumber, reason}) => ({rowNumber, reason})),
  };
}

try {
  console.log(JSON.stringify(describeRoster(process.argv[2])));
} catch (error) {
  console.log(JSON.stringify({error: error instanceof Error ? error.message : String(error)}));
  process.exitCode = 1;
}
