import {createHash} from 'node:crypto';
import {DEFAULT_BRAND_COLOR, type Organisation} from '@postnook/domain/organisations/organisation';
import type {Response} from 'express';
import {renderToStaticMarkup} from 'react-dom/server';
import {PageDocument} from './components/PageDocument';
import type {Page} from './page';
import {createStylesheet} from './stylesheet';

function createContentSecurityPolicy(stylesheet: string): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`,
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Sends `page` in the branding of `organisation`. The URL holds a token, so nothing may store it or pass it on. */
export function sendPage(response: Response, page: Page, organisation?: Organisation): void {
  const stylesheet = createStylesheet(organisation?.brandColor ?? DEFAULT_BRAND_COLOR);
  const markup = renderToStaticMarkup(<PageDocument page={page} organisation={organisation} stylesheet={stylesheet} />);
  response
    .status(page.status ?? 200)
    .set({
      'Cache-Control': 'no-store',
      'Content-Security-Policy': createContentSecurityPolicy(stylesheet),
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex, nofollow',
    })
    .type('html')
    .send(`<!doctype html>${markup}`);
}
