import {REQUEST_TYPE_LABELS, type RequestType} from '@postnook/domain/requests/actionRequest';
import {CircleSlash} from 'lucide-react';
import type {Dependencies} from '../shared/dependencies';
import {createPageUrl} from '../shared/pageLinks';
import type {Page, PageRequest} from './page';

/** For a link that was mailed before an admin switched its service off. Its button expires with that link. */
export async function buildNotOfferedPage(
  dependencies: Dependencies,
  {token, organisation, recipient}: PageRequest,
  type: RequestType,
): Promise<Page> {
  const itemsUrl = await createPageUrl(dependencies, recipient, {page: 'items'}, token.expiresAt);
  return {
    status: 410,
    title: `We no longer offer ${REQUEST_TYPE_LABELS[type]}`,
    icon: CircleSlash,
    tone: 'warning',
    content: (
      <>
        <p>
          {organisation.name} has switched this service off since that e-mail, so nothing has been requested. You can
          still collect your mail, or reply to the e-mail to reach the desk.
        </p>
        <a className="button primary" href={itemsUrl}>
          See what’s waiting
        </a>
      </>
    ),
  };
}
