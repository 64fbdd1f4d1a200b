import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {servePages} from '@postnook/functions/pages/servePages';
import express from 'express';
import {JSDOM} from 'jsdom';
import {LOOPBACK_HOST} from '../config';
import {getFunctionUrl} from '../functions/environment';
import type {TestServer} from './testServer';

/**
 * Serves the `pages` handler on a free loopback port, and points the links that `dependencies` creates at it. A page
 * arrives after the first attempt at each e-mail that it enqueues.
 */
export async function startPagesServer({dependencies, waitForDeliveries}: TestServer) {
  const app = express();
  const listener = app.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  dependencies.config.pagesUrl = getFunctionUrl('pages', LOOPBACK_HOST, (listener.address() as AddressInfo).port);

  app.use(new URL(dependencies.config.pagesUrl).pathname, express.urlencoded(), (request, response) => {
    const sendBody = response.send.bind(response);
    response.send = body => {
      void waitForDeliveries().then(() => sendBody(body));
      return response;
    };
    return servePages.run(dependencies, Object.assign(request, {rawBody: Buffer.alloc(0)}), response);
  });
  return {stop: () => void listener.close().closeAllConnections()};
}

/** Returns the URLs of the links in `html`, or of those whose text is `label`. */
export function getLinkUrls(html: string, label?: string): string[] {
  return [...JSDOM.fragment(html).querySelectorAll('a')]
    .filter(link => link.href.startsWith('http') && (!label || link.textContent.trim() === label))
    .map(link => link.href);
}

export interface OpenedPage {
  status: number;
  headers: Headers;
  html: string;
  document: Document;
  heading: string | undefined;
  text: string | undefined;
  /** Submits the form whose button reads `buttonLabel`, with `values` typed into its fields. */
  submitForm(buttonLabel: string, values?: Record<string, string>): Promise<OpenedPage>;
}

/** Loads a page as a browser without JavaScript does. */
export async function openPage(url: string, init?: RequestInit): Promise<OpenedPage> {
  const response = await fetch(url, init);
  const html = await response.text();
  const {document, FormData} = new JSDOM(html).window;

  return {
    status: response.status,
    headers: response.headers,
    html,
    document,
    heading: document.querySelector('h1')?.textContent,
    text: document.querySelector('main')?.textContent,
    submitForm(buttonLabel, values = {}) {
      const form = [...document.querySelectorAll('button')].find(button => button.textContent === buttonLabel)?.form;
      if (!form) throw new Error(`The page "${document.title}" has no form with buttonLabel "${buttonLabel}"`);
      const body = new URLSearchParams(
        [...new FormData(form)].map(([name, value]) => [name, values[name] ?? String(value)]),
      );
      return openPage(url, {method: form.method, body});
    },
  };
}
