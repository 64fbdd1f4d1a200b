import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {PROJECT_ID} from '@postnook/dev/config';
import {EMULATOR_ENVIRONMENT, getFunctionUrl} from '@postnook/dev/functions/environment';
import {createUniqueEmail, getSignInCode} from '@postnook/dev/testing/accounts';
import {expect, onTestFinished, test} from 'vitest';
import {fillIn, press, takePhoto, waitForText} from './support/actions';
import {launchBrowser, openPreview} from './support/browser';
import {waitForEmails} from './support/inbox';

function runNpmScript(name, options) {
  const flags = Object.entries(options).flatMap(([option, value]) => [`--${option}`, value]);
  return promisify(execFile)('npm', ['run', '--silent', name, '--', ...flags], {
    env: {...process.env, ...EMULATOR_ENVIRONMENT},
  });
}

async function waitForSignInCode(address, emailCount) {
  const emails = await waitForEmails(address, emailCount);
  return getSignInCode(
    emails.map(({text}) => ({address, text})),
    address,
  );
}

/** Runs the provider's two commands, and answers the second one's prompt from the inbox. */
async function createOrganisationAsSupport(adminEmail) {
  const supportEmail = createUniqueEmail();
  await runNpmScript('support:grant', {project: PROJECT_ID, email: supportEmail});

  const command = runNpmScript('organisation:create', {
    'functions-url': getFunctionUrl(''),
    'api-key': 'emulator',
    'support-email': supportEmail,
    name: 'Alder Court',
    'time-zone': 'Europe/London',
    'admin-name': 'Priya Shah',
    'admin-email': adminEmail,
  });
  command.child.stdin.end(`${await waitForSignInCode(supportEmail, 1)}\n`);
  await command;
}

test('a new customer goes from createOrganisation to the first notification', async () => {
  const adminEmail = createUniqueEmail();

  await createOrganisationAsSupport(adminEmail);
  expect(await waitForEmails(adminEmail)).toMatchObject([{text: expect.stringContaining('Alder Court')}]);

  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const page = await openPreview(browser, {});
  await press(page, 'E-mail me a code', 'tab');
  await fillIn(page, 'Work e-mail', adminEmail);
  await press(page, 'Send code');
  await waitForText(page, 'Check your e-mail');
  await fillIn(page, '6-digit code', await waitForSignInCode(adminEmail, 2));
  await fillIn(page, 'New password', 'three blue parcels');
  await press(page, 'Save password');

  await press(page, /^Add your recipients/);
  await press(page, 'Add recipient');
  await fillIn(page, 'Full name', "Conor O'Keefe");
  await fillIn(page, 'E-mail', 'conor@example.org');
  await press(page, 'Save');
  await waitForText(page, 'conor@example.org');
  await press(page, 'Back');

  await press(page, 'Scan packages');
  await takePhoto(page);
  await waitForText(page, "Conor O'Keefe");
  await press(page, 'Done');
  await press(page, 'Notify all · 1 person');
  await waitForText(page, '1 person notified');

  expect(await waitForEmails('conor@example.org')).toMatchObject([
    {text: expect.stringContaining('Hi Conor, you have 1 package ready to collect at Alder Court.')},
  ]);
});
