import {supportRequestSchema} from '@postnook/domain/support/supportRequest';
import {Caption, DetailsPanel, MultilineText, Paragraph, Title} from '../mail/components/elements';
import type {Draft, PostnookDraftContext} from '../mail/draft';
import {formatDateTime} from '../mail/format';
import {getCollection} from '../shared/collection';
import {getOrganisation} from '../shared/database';

/** Goes to the provider's support address. A reply goes to the person who asked. */
export async function draftSupportRequestEmail(
  {dependencies: {database, config}}: PostnookDraftContext,
  {supportRequestId}: {supportRequestId: string},
): Promise<Draft> {
  const supportRequests = getCollection(database.firestore, 'supportRequests', supportRequestSchema);
  const request = (await supportRequests.doc(supportRequestId).get()).data();
  if (!request) throw new Error(`No support request exists for supportRequestId ${supportRequestId}`);
  const organisation = request.orgId ? await getOrganisation(database, request.orgId) : null;

  return {
    to: {name: 'Postnook support', email: config.supportEmail},
    replyTo: request.email,
    subject: `[${request.reference}] ${request.subject}`,
    preview: request.message,
    body: (
      <>
        <Title>{request.subject}</Title>
        <Paragraph>
          <MultilineText text={request.message} />
        </Paragraph>
        <DetailsPanel
          details={[
            ['Reference', request.reference],
            ['From', request.email],
            ['Organisation', organisation && `${organisation.name} (${organisation.id})`],
            ['Received', `${formatDateTime(request.createdAt, 'UTC')} UTC`],
          ]}
        />
        <Caption>
          {organisation
            ? 'Reply to this e-mail to answer.'
            : 'The sender was not signed in as staff, so this address is not verified.'}
        </Caption>
      </>
    ),
  };
}
