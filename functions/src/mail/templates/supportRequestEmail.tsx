import type {Organisation} from '@postnook/domain/organisations/organisation';
import {supportRequestSchema} from '@postnook/domain/support/supportRequest';
import {getCollection} from '../../shared/collection';
import type {Dependencies} from '../../shared/dependencies';
import type {EmailContentOf} from '../emailContent';
import {Caption, DetailsPanel, MultilineText, Paragraph, Title} from './components/elements';
import type {Draft} from './draft';
import {formatDateTime} from './format';

/** Goes to the provider's support address. A reply goes to the person who asked. */
export async function draftSupportRequestEmail(
  {database, config}: Dependencies,
  organisation: Organisation | null,
  {supportRequestId}: EmailContentOf<'support_request'>,
): Promise<Draft> {
  const supportRequests = getCollection(database.firestore, 'supportRequests', supportRequestSchema);
  const request = (await supportRequests.doc(supportRequestId).get()).data();
  if (!request) throw new Error(`No support request exists for supportRequestId ${supportRequestId}`);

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
