import {EMAIL_KINDS} from '@postnook/functions/emailKinds';
import {caniemail} from 'caniemail';
import {JSDOM} from 'jsdom';
import sharp from 'sharp';
import {beforeAll, expect, test} from 'vitest';
import {sendSampleEmails} from '../testing/sampleEmails';
import {startTestServer} from '../testing/testServer';

/** The features that some Gmail or Outlook client lacks, each with what the reader sees there. */
const FALLBACK_BY_FEATURE = {
  '<body> element': 'The outer table repeats its styles',
  '<style> element': 'Captions stay at 13 px on the narrowest phones',
  '@media': 'The same',
  'border-radius': 'Square corners',
  'display:none': 'The preview text has no height',
  opacity: 'The preview text has display: none',
  overflow: 'The same',
  outline: 'No change: it only removes an outline',
  'role attribute': 'Screen readers announce the layout tables',
  'target attribute': 'Links open in a new window anyway',
  'text-decoration-line': 'Links keep their default underline',
  'white-space': 'A button label can wrap',
  'word-break': 'A very long word widens the e-mail',
};

let emailsByName;

beforeAll(async () => {
  const server = await startTestServer();
  emailsByName = await sendSampleEmails(server).finally(server.stop);
});

/** Returns "sample name: problem" for each problem that `findProblems` returns for a sample. */
async function listProblems(findProblems) {
  const problems = [];
  for (const [name, email] of emailsByName) {
    for (const problem of await findProblems(email)) problems.push(`${name}: ${problem}`);
  }
  return [...new Set(problems)];
}

function listElements(html, selector) {
  return [...JSDOM.fragment(html).querySelectorAll(selector)];
}

test('every kind of e-mail has a sample', () => {
  const sampleNames = [...emailsByName.keys()].map(name => name.replaceAll('-', '_'));

  const missingKinds = EMAIL_KINDS.filter(kind => !sampleNames.some(name => name.startsWith(kind.name)));

  expect(missingKinds.map(kind => kind.name)).toEqual([]);
});

test('every feature that Gmail or Outlook lacks has a fallback', async () => {
  const problems = await listProblems(({html}) =>
    [...caniemail({clients: ['gmail.*', 'outlook.*'], html}).issues.errors.values()]
      .flat()
      .map(issue => issue.title)
      .filter(title => !(title in FALLBACK_BY_FEATURE)),
  );

  expect(problems).toEqual([]);
});

test('padding is on table cells, the only elements that Outlook for Windows pads', async () => {
  const selector = '[style*="padding"]:not(td, td[style*="mso-padding-alt"] > a)';

  expect(await listProblems(({html}) => listElements(html, selector).map(element => element.tagName))).toEqual([]);
});

test('no element has a margin for Outlook for Windows to paint its background over', async () => {
  const selector = '[style*="margin"][style*="background"]:not([style^="margin:0;"])';

  expect(await listProblems(({html}) => listElements(html, selector).map(element => element.tagName))).toEqual([]);
});

test('every image has a width attribute, since Outlook for Windows ignores its CSS width', async () => {
  expect(await listProblems(({html}) => listElements(html, 'img:not([width])').map(image => image.src))).toEqual([]);
});

test('every image is opaque, since dark mode darkens the background behind it', async () => {
  const problems = await listProblems(async ({attachments}) => {
    const images = attachments.filter(({contentType}) => contentType.startsWith('image/'));
    const statistics = await Promise.all(images.map(({content}) => sharp(content).stats()));
    return images.filter((_, index) => !statistics[index].isOpaque).map(({filename}) => filename);
  });

  expect(problems).toEqual([]);
});
