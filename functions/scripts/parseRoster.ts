// Usage: npm run --silent roster:parse -- <file>
// Prints, as one JSON object, what the import would read from a CSV or .xlsx file.
import {IMPORTED_TEXT_FIELDS} from '@postnook/domain/rosterImport/applyRow';
import {pick} from 'es-toolkit';
import {readFile} from 'node:fs/promises';
import {previewRoster} from '../src/recipients/roster/previewRoster';

async function describeRoster(filePath: string | undefined) {
  if (!filePath) throw new Error('Usage: npm run --silent roster:parse -- <file>');
  const {recipients, skippedRows} = await previewRoster(await readFile(filePath));
  return {
    recipients: recipients.map(recipient => pick(recipient, [...IMPORTED_TEXT_FIELDS, 'householdNames'])),
    skippedRows: skippedRows.map(({rowNumber, reason}) => ({rowNumber, reason})),
  };
}

describeRoster(process.argv[2]).then(
  description => console.log(JSON.stringify(description)),
  (error: unknown) => {
    console.log(JSON.stringify({error: error instanceof Error ? error.message : String(error)}));
    process.exitCode = 1;
  },
);
