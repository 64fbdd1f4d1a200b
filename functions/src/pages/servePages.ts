import {idSchema} from '@postnook/domain/shared/fields';
import type {Request} from 'firebase-functions/https';
import {z} from 'zod';
import {getAddressHash} from '../shared/addressHash';
import {getOrganisation, getOwnedDocument} from '../shared/database';
import type {Dependencies} from '../shared/dependencies';
import type {HttpHandler} from '../shared/handler';
import {verifyPageToken} from '../shared/pageLinks';
import {handleAwayLink} from './away/handleAwayLink';
import {handleConfirmAwayLink} from './away/handleConfirmAwayLink';
import {handleConfirmGuestLink} from './guest/handleConfirmGuestLink';
import {handleGuestLink} from './guest/handleGuestLink';
import {handleItemsLink} from './items/handleItemsLink';
import {handleExpiredLink, handleNewCodeLink} from './newCode/handleNewCodeLink';
import {
  ADDRESS_CHANGED_PAGE,
  ARCHIVED_RECIPIENT_PAGE,
  ERASED_RECIPIENT_PAGE,
  INVALID_LINK_PAGE,
  SERVER_ERROR_PAGE,
} from './noticePages';
import {buildNotOfferedPage} from './notOfferedPage';
import {handleOnMyWayLink} from './onMyWay/handleOnMyWayLink';
import type {Page, PageRequest} from './page';
import {handleConfirmationLink} from './pickupPerson/handleConfirmationLink';
import {handlePickupPersonLink} from './pickupPerson/handlePickupPersonLink';
import {handleRequestLink} from './request/handleRequestLink';
import {sendPage} from './sendPage';
import {isTokenExpired} from './spentTokens';

const ALLOWED_METHODS = ['GET', 'HEAD', 'POST'];
const MAX_TOKEN_LENGTH = 2000;
const MAX_FIELD_LENGTH = 2000;

const querySchema = z.object({token: z.string().max(MAX_TOKEN_LENGTH), after: idSchema.optional()});
const formSchema = z.record(z.string(), z.string().max(MAX_FIELD_LENGTH)).default({});

/** Returns `null` unless the request has a token that this server signed, and a body that a page's form could send. */
async function readPageRequest({config, database}: Dependencies, request: Request): Promise<PageRequest | null> {
  const query = querySchema.safeParse(request.query).data;
  const form = request.method === 'POST' ? formSchema.safeParse(request.body).data : null;
  if (!query || form === undefined) return null;
  const token = await verifyPageToken(config, query.token);
  if (!token) return null;

  const {orgId, recipientId} = token.link;
  const [organisation, recipientSnapshot] = await Promise.all([
    getOrganisation(database, orgId),
    database.recipients.doc(recipientId).get(),
  ]);
  return {token, organisation, recipient: getOwnedDocument(recipientSnapshot, orgId), form, cursor: query.after};
}

async function routePageRequest(dependencies: Dependencies, pageRequest: PageRequest): Promise<Page> {
  const {token, organisation, recipient} = pageRequest;
  const {link} = token;
  if (recipient.erasedAt !== null) return ERASED_RECIPIENT_PAGE;
  if (recipient.mergedIntoId) return ADDRESS_CHANGED_PAGE;
  // The earlier address may be a stranger's, who must learn nothing more about the recipient's items.
  if (link.addressHash !== getAddressHash(dependencies.config, recipient)) return ADDRESS_CHANGED_PAGE;
  // A request link reports a closed item or an open request before it reports its own expiry.
  if (link.page === 'request') return handleRequestLink(dependencies, pageRequest, link);
  if (isTokenExpired(dependencies, token)) return handleExpiredLink(dependencies, pageRequest);
  // Someone who has moved out can still collect what remains, or ask for it to be forwarded.
  if (link.page === 'items') return handleItemsLink(dependencies, pageRequest);
  if (link.page === 'new_code') return handleNewCodeLink(dependencies, pageRequest);
  if (link.page === 'on_my_way') return handleOnMyWayLink(dependencies, pageRequest, link);
  if (recipient.archived) return ARCHIVED_RECIPIENT_PAGE;

  switch (link.page) {
    case 'pickup_person':
      return handlePickupPersonLink(dependencies, pageRequest);
    case 'confirm_pickup_person':
      return handleConfirmationLink(dependencies, pageRequest, link);
    case 'guest':
      return handleGuestLink(dependencies, pageRequest);
    case 'confirm_guest':
      return handleConfirmGuestLink(dependencies, pageRequest, link);
    case 'away':
      return handleAwayLink(dependencies, pageRequest);
    case 'confirm_away':
      return link.awayUntil === null || organisation.offeredServices.includes('hold')
        ? handleConfirmAwayLink(dependencies, pageRequest, link)
        : buildNotOfferedPage(dependencies, pageRequest, 'hold');
  }
}

export const servePages: HttpHandler = {
  name: 'pages',
  async run(dependencies, request, response) {
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
      return;
    }
    try {
      const pageRequest = await readPageRequest(dependencies, request);
      if (!pageRequest) return sendPage(response, INVALID_LINK_PAGE);
      sendPage(response, await routePageRequest(dependencies, pageRequest), pageRequest.organisation);
    } catch (error) {
      dependencies.logger.error('A recipient page failed', {method: request.method, error: String(error)});
      sendPage(response, SERVER_ERROR_PAGE);
    }
  },
};
