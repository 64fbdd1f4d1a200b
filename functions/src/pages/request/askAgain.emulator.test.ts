import {openPage} from '@postnook/dev/testing/pageClient';
import {createPagesMailroom} from '@postnook/dev/testing/pagesMailroom';
import {expect, test} from 'vitest';
import {resolveRequest} from '../../requests/resolveRequest';

const BUTTON_LABEL = 'Ask to hold it';

async function setUpDeclinedRequest() {
  const mailroom = await createPagesMailroom();
  const url = await mailroom.createRequestUrl('hold');

  async function resolveOpenRequest(resolution) {
    const {openRequestId: requestId} = await mailroom.getItem(mailroom.item.id);
    await mailroom.call(resolveRequest, {requestId, resolution});
  }

  const formPage = await openPage(url);
  await formPage.submitForm(BUTTON_LABEL);
  await resolveOpenRequest({action: 'decline', reason: 'That is too long.'});
  return {...mailroom, url, formPage, resolveOpenRequest};
}

test('a declined request can be asked again from the same button', async () => {
  const {url, listDocuments} = await setUpDeclinedRequest();

  await (await openPage(url)).submitForm(BUTTON_LABEL);

  expect((await listDocuments('actionRequests')).map(request => request.status).sort()).toEqual(['declined', 'open']);
});

test("reloading the declined request's form asks nothing", async () => {
  const {formPage, listDocuments} = await setUpDeclinedRequest();

  await formPage.submitForm(BUTTON_LABEL);

  expect(await listDocuments('actionRequests')).toHaveLength(1);
});

test('the button is spent once its second request is accepted', async () => {
  const {url, resolveOpenRequest} = await setUpDeclinedRequest();
  await (await openPage(url)).submitForm(BUTTON_LABEL);

  await resolveOpenRequest({action: 'accept'});

  expect((await openPage(url)).heading).toBe('This link has been used');
});
