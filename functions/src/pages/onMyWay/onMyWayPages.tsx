import type {Item} from '@postnook/domain/items/item';
import {formatItemCount} from '@postnook/domain/notifications/template';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {Check, Footprints, PackageCheck, Truck} from 'lucide-react';
import {listCollectionPoints} from '../../mail/collectionPoints';
import {formatCode, formatDateTime} from '../../mail/format';
import type {InlineImage} from '../../mail/images';
import {CollectionPoints} from '../components/CollectionPoints';
import {Form} from '../components/Form';
import {NewCodeOffer} from '../newCode/handleNewCodeLink';
import type {Page} from '../page';

export const ITEMS_GONE_PAGE: Page = {
  title: 'Everything in that e-mail has left',
  icon: PackageCheck,
  content: (
    <>
      <p>Something else is waiting for you. Use the button in its e-mail, or we can send you a new one.</p>
      <NewCodeOffer />
    </>
  ),
};

/** For a recipient all of whose `items` are in transit. */
export function buildInTransitPage(organisation: Organisation, items: Item[]): Page {
  return {
    title: 'Please wait before you come',
    icon: Truck,
    tone: 'warning',
    content: (
      <>
        <p>We’re moving your {formatItemCount(items)} to another mailroom.</p>
        <CollectionPoints points={listCollectionPoints(organisation, items)} />
      </>
    ),
  };
}

function formatCollectableCount(items: Item[]): string {
  return formatItemCount(items.filter(item => !item.transfer));
}

export function buildOnMyWayFormPage(organisation: Organisation, items: Item[]): Page {
  return {
    title: 'Coming to collect?',
    icon: Footprints,
    content: (
      <>
        <p>
          You have {formatCollectableCount(items)} waiting. Tap when you set off: we’ll show you a fresh pickup code and
          tell the desk to expect you.
        </p>
        <CollectionPoints points={listCollectionPoints(organisation, items)} />
        <Form submitLabel="I’m on my way" />
      </>
    ),
  };
}

interface CodePageOptions {
  code: string;
  qrCode: InlineImage;
  expiresAt: number;
  organisation: Organisation;
  items: Item[];
  /** False when the page is reloaded after the desk has stopped expecting the recipient. */
  isExpected: boolean;
}

export function buildCodePage({code, qrCode, expiresAt, organisation, items, isExpected}: CodePageOptions): Page {
  const points = listCollectionPoints(organisation, items);
  const hasSeveralDesks = points.filter(point => !point.isInTransit).length > 1;
  const expectedTitle = hasSeveralDesks ? 'The desks are expecting you' : 'The desk is expecting you';
  return {
    title: isExpected ? expectedTitle : 'Your pickup code',
    icon: Check,
    tone: 'success',
    content: (
      <>
        <p>Show this to collect your {formatCollectableCount(items)}.</p>
        <div className="pickup-code">
          <img
            src={`data:${qrCode.contentType};base64,${qrCode.content.toString('base64')}`}
            alt="QR code for pickup"
          />
          <strong>{formatCode(code)}</strong>
          <small>
            {hasSeveralDesks ? 'Works once at each desk' : 'Works once'}, until{' '}
            {formatDateTime(expiresAt, organisation.timeZone)}
          </small>
        </div>
        <CollectionPoints points={points} />
      </>
    ),
  };
}
