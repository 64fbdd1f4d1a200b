import type {Organisation} from '@postnook/domain/organisations/organisation';
import {Package} from 'lucide-react';
import type {Page} from '../page';

interface PageDocumentProps {
  page: Page;
  /** Absent when the link does not prove which organisation it belongs to. */
  organisation: Organisation | undefined;
  stylesheet: string;
}

export function PageDocument({page, organisation, stylesheet}: PageDocumentProps) {
  const brandName = organisation?.name ?? 'Postnook';
  return (
    <html lang="en-GB">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{`${page.title} · ${brandName}`}</title>
        <link rel="icon" href={organisation?.logoUrl ?? 'data:,'} />
        <style>{stylesheet}</style>
      </head>
      <body>
        <header>
          {organisation?.logoUrl ? <img src={organisation.logoUrl} alt="" /> : <Package />}
          <span>{brandName}</span>
        </header>
        <main>
          <span className={`page-icon ${page.tone ?? 'brand'}`}>
            <page.icon />
          </span>
          <h1>{page.title}</h1>
          {page.content}
        </main>
        <footer>
          {organisation && (
            <p>
              Questions? <a href={`mailto:${organisation.replyToEmail}`}>Contact the mailroom</a>
            </p>
          )}
          <p>Powered by Postnook</p>
        </footer>
      </body>
    </html>
  );
}
