import {writeFile} from 'node:fs/promises';
import {sendSampleEmails} from '@postnook/dev/testing/sampleEmails';
import type {ReceivedEmail} from '@postnook/dev/testing/smtpInbox';
import type {Scenario} from '../support/scenario';

/** Returns the HTML part with each `cid:` image as a data URL, as a mail client would resolve it. */
export function getHtmlWithImages({html, attachments}: ReceivedEmail): string {
  return attachments.reduce(
    (markup, {cid, contentType, content}) =>
      markup.replaceAll(`cid:${cid}"`, `data:${contentType};base64,${content.toString('base64')}"`),
    html || '',
  );
}

const captureEmails: Scenario = async ({backend, openDocument, captureDocument}) => {
  const page = await openDocument();
  for (const [name, email] of await sendSampleEmails(backend.getServer())) {
    await page.setContent(getHtmlWithImages(email));
    await captureDocument(page, `email-${name}`);
    const pdf = email.attachments.find(({contentType}) => contentType === 'application/pdf');
    if (pdf) await writeFile(`screenshots/email-${name}.pdf`, pdf.content);
  }
};

export default captureEmails;
