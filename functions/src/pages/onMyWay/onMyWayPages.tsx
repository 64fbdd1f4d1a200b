import type {Item} from '@postnook/domain/items/item';
import {formatItemCount} from '@postnook/domain/notifications/template';
import {Check, Footprints, PackageCheck} from 'lucide-react';
import {formatCode, formatDateTime} from '../../mail/format';
import type {InlineImage} from '../../mail/images';
import {Form} from '../components/Form';
import {NewCodeOffer} from '../newCode/handleNewCodeLink';
import type {Page} from '../page';

export const ITEMS_GONE_PAGE: Page = {
  title: 'That e-mail’s packages have left',
  icon: PackageCheck,
  content: (
    <>
      <p>Something else is waiting for you. Use the button in its e-mail, or we can send you a new one.</p>
      <NewCodeOffer />
    </>
  ),
};

export function buildOnMyWayFormPage(items: Item[]): Page {
  return {
    title: 'Coming to collect?',
    icon: Footprints,
    content: (
      <>
        <p>
          You have {formatItemCount(items)} waiting. Tap when you set off: we’ll show you a fresh pickup code and tell
          the desk to expect you.
        </p>
        <Form submitLabel="I’m on my way" />
      </>
    ),
  };
}

interface CodePageOptions {
  code: string;
  qrCode: InlineImage;
  expiresAt: number;
  timeZone: string;
  items: Item[];
  /** False when the page is reloaded after the desk has stopped expecting the recipient. */
  isExpected: boolean;
}

export function buildCodePage({code, qrCode, expiresAt, timeZone, items, isExpected}: CodePageOptions): Page {
  return {
    title: isExpected ? 'The desk is expecting you' : 'Your pickup code',
    icon: Check,
    tone: 'success',
    content: (
      <>
        <p>Show this to collect your {formatItemCount(items)}.</p>
        <div className="pickup-code">
          <img
            src={`data:${qrCode.contentType};base64,${qrCode.content.toString('base64')}`}
            alt="QR code for pickup"
          />
          <strong>{formatCode(code)}</strong>
          <small>Works once, until {formatDateTime(expiresAt, timeZone)}</small>
        </div>
      </>
    ),
  };
}
