import {getItemNoun} from '@postnook/domain/notifications/template';
import type {RequestType} from '@postnook/domain/requests/actionRequest';
import {MAX_SCAN_PAGE_COUNT} from '@postnook/domain/requests/scanLimits';
import {getEndDateRange} from '@postnook/domain/shared/endDate';
import {MAX_ADDRESS_LENGTH} from '@postnook/domain/shared/fields';
import {Camera, Forward, Pause, Trash2, TriangleAlert} from 'lucide-react';
import {Field} from '../components/Field';
import {Form} from '../components/Form';
import {ItemSummary, type ItemSummaryProps} from '../components/ItemSummary';
import type {Page, PageRequest} from '../page';

interface RequestFormOptions {
  summary: ItemSummaryProps;
  form: PageRequest['form'];
  error: string | undefined;
  now: number;
}

function buildHoldPage({summary, form, error, now}: RequestFormOptions): Page {
  const isHeld = summary.item.status === 'held';
  return {
    title: isHeld ? 'Change how long we hold it?' : `Hold this ${getItemNoun([summary.item])}?`,
    icon: Pause,
    content: (
      <>
        <p>We’ll keep it safe for you. You can still collect it at any time.</p>
        <ItemSummary {...summary} />
        <Form submitLabel={isHeld ? 'Ask to change the hold' : 'Ask to hold it'}>
          <Field
            name="holdDate"
            type="date"
            label="Hold until (optional)"
            hint="Leave this empty if you don’t know yet."
            defaultValue={form?.holdDate}
            error={error}
            {...getEndDateRange(now, summary.timeZone)}
          />
        </Form>
      </>
    ),
  };
}

function buildForwardPage({summary, form, error}: RequestFormOptions): Page {
  return {
    title: `Forward this ${getItemNoun([summary.item])}?`,
    icon: Forward,
    content: (
      <>
        <p>We’ll send it on, and e-mail you when it has left.</p>
        <ItemSummary {...summary} />
        <Form submitLabel="Ask to forward it">
          <Field
            name="forwardAddress"
            label="Forwarding address"
            hint="Include the name, street, town and postcode."
            autoComplete="street-address"
            maxLength={MAX_ADDRESS_LENGTH}
            defaultValue={form?.forwardAddress}
            error={error}
            isMultiline
            required
          />
        </Form>
      </>
    ),
  };
}

function buildSnapAndSendPage({summary}: RequestFormOptions): Page {
  return {
    title: `Snap and send this ${getItemNoun([summary.item])}?`,
    icon: Camera,
    content: (
      <>
        <p>
          We’ll open it, photograph up to {MAX_SCAN_PAGE_COUNT} pages and e-mail them to you as one PDF. It stays here
          until you collect it.
        </p>
        <ItemSummary {...summary} />
        <Form submitLabel="Ask for a scan" />
      </>
    ),
  };
}

function buildDiscardPage({summary}: RequestFormOptions): Page {
  return {
    title: `Discard this ${getItemNoun([summary.item])}?`,
    icon: Trash2,
    tone: 'danger',
    content: (
      <>
        <p>Check that this is the one you don’t want.</p>
        <ItemSummary {...summary} />
        <p className="note danger">
          <TriangleAlert />
          We’ll throw it away with everything inside. This can’t be undone.
        </p>
        <Form submitLabel="Ask to discard it" variant="danger" />
      </>
    ),
  };
}

const PAGE_BUILDERS: Record<RequestType, (options: RequestFormOptions) => Page> = {
  hold: buildHoldPage,
  forward: buildForwardPage,
  snap_send: buildSnapAndSendPage,
  discard: buildDiscardPage,
};

export function buildRequestFormPage(type: RequestType, options: RequestFormOptions): Page {
  return {...PAGE_BUILDERS[type](options), status: options.error ? 422 : 200};
}
