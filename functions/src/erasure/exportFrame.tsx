import {RECIPIENT_RULES} from '@postnook/domain/erasure/fieldRules';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {sortBy} from 'es-toolkit';
import {renderToStaticMarkup} from 'react-dom/server';
import {formatList} from '../mail/format';
import type {OutboxEntry} from '../outbox/outboxEntry';
import {createStylesheet} from '../pages/stylesheet';
import {Details, Timeline, formatCodeAsWords, formatTime, listPersonalRows, type DetailRow} from './exportComponents';
import type {Person} from './exportRecipient';

const EXPORT_RULES = `
body { max-width: 760px; }
article, section { display: flex; flex-direction: column; gap: 12px; }
article { padding: 16px; border: 1px solid var(--border); border-radius: 16px; }
h3 { font-size: 1rem; }
dl { grid-template-columns: minmax(0, 2fr) minmax(0, 3fr); gap: 8px 12px; }
@media (max-width: 480px) { dl { display: block; } dd + dt { margin-top: 8px; } }
ol { padding: 0; }
ol li { flex-flow: row wrap; align-items: baseline; gap: 0 12px; padding: 4px 0; border: 0; font-size: .9375rem; }
ol small { min-width: 8rem; }
figure { break-inside: avoid; }
figure img { display: block; max-width: 100%; max-height: 480px; margin-bottom: 4px; border-radius: 12px; background: #FFFFFF; }
`;

/** Marks where the entries go. Rendered text cannot contain it, because React escapes `<`. */
const ENTRIES_MARKUP = '<slot></slot>';

interface FrameProps {
  organisation: Organisation;
  person: Person;
  emails: OutboxEntry[];
  entryCount: number;
  now: number;
}

function listRecordRows(record: Recipient, timeZone: string): DetailRow[] {
  return [...listPersonalRows(record, RECIPIENT_RULES, timeZone), ['Business', record.businessName]];
}

function describeEmail({content, status, failure, createdAt}: OutboxEntry) {
  const parts = [formatCodeAsWords(content.kind), status, failure?.addressee?.email, failure?.serverReply];
  return {at: createdAt, text: parts.filter(Boolean).join(' · ')};
}

function ExportDocument({organisation, person, emails, entryCount, now}: FrameProps) {
  const {recipient, records, pickupPerson, designators} = person;
  const {timeZone} = organisation;
  const title = `What we hold about ${getDisplayName(recipient)}`;
  const pickupRows: DetailRow[] = [
    ['Pickup person', pickupPerson && getDisplayName(pickupPerson)],
    ['May collect for', formatList(designators.map(getDisplayName))],
  ];
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          httpEquiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>{title}</title>
        <style>{createStylesheet(organisation.brandColor) + EXPORT_RULES}</style>
      </head>
      <body>
        <header>{organisation.name}</header>
        <main>
          <h1>{title}</h1>
          <p>{`Exported on ${formatTime(now, timeZone)}. Time zone: ${timeZone.replaceAll('_', ' ')}.`}</p>
          <Details rows={[...listRecordRows(recipient, timeZone), ...pickupRows]} />
          {records
            .filter(record => record.id !== recipient.id)
            .map(record => (
              <section key={record.id}>
                <h2>{record.isGuest ? 'A guest they named' : 'An earlier record'}</h2>
                <Details rows={listRecordRows(record, timeZone)} />
              </section>
            ))}
          <h2>Packages, pickups and requests</h2>
          {entryCount === 0 && <p>There are none.</p>}
          <slot />
          <h2>E-mails of the last 90 days</h2>
          {emails.length === 0 && <p>There are none.</p>}
          <Timeline lines={sortBy(emails.map(describeEmail), [line => -line.at])} timeZone={timeZone} />
        </main>
      </body>
    </html>
  );
}

/** Returns the HTML before and after the entries. */
export function renderExportFrame(props: FrameProps) {
  const [openingHtml, closingHtml = ''] = renderToStaticMarkup(<ExportDocument {...props} />).split(ENTRIES_MARKUP);
  return {openingHtml: `<!doctype html>${openingHtml}`, closingHtml};
}
