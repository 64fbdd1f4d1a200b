import type {ActionRequest} from '@postnook/domain/requests/actionRequest';
import {getCalendarDate} from '@postnook/domain/shared/time';
import {compact} from 'es-toolkit';
import type {Attachment} from 'nodemailer';
import type {DraftContext} from '../mail/draft';
import {findReducedPhoto, type InlineImage} from '../mail/images';
import {createScanPdf} from './scanPdf';

interface Scan {
  pdf: Attachment;
  firstPage: InlineImage;
}

/** Returns `null` when `request` has no pages, and once retention has begun to delete them. */
export async function loadScan(context: DraftContext, request: ActionRequest): Promise<Scan | null> {
  const {dependencies, organisation, entry} = context;
  const [firstKey] = request.resultPhotoKeys;
  if (!firstKey) return null;
  const [firstPage, pages] = await Promise.all([
    findReducedPhoto(context, 'first-page', firstKey),
    Promise.all(request.resultPhotoKeys.map(key => dependencies.mediaStore.getMedia(organisation.id, key))),
  ]);
  const jpegs = compact(pages).map(page => page.bytes);
  if (!firstPage || jpegs.length < request.pageCount) return null;

  const date = getCalendarDate(entry.createdAt, organisation.timeZone);
  const content = await createScanPdf(jpegs, `Scan from ${organisation.name}, ${date}`);
  return {firstPage, pdf: {filename: `scan-${date}.pdf`, contentType: 'application/pdf', content}};
}
