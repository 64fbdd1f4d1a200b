import type {Item} from '@postnook/domain/items/item';
import {Img, Section} from 'react-email';
import type {DraftContext} from '../draft';
import {findReducedPhoto, getImageSource, type InlineImage} from '../images';
import {Caption, MultilineText} from './elements';

/** Three photos fit one row on a phone that is 320 points wide. Each attachment opens at its full size. */
const PHOTO_WIDTH = 80;

export interface DamageReportData {
  note: string | null;
  photos: InlineImage[];
}

/** Returns `null` for an item that is not damaged. */
export async function loadDamageReport(context: DraftContext, item: Item): Promise<DamageReportData | null> {
  if (!item.isDamaged) return null;
  const photos = await Promise.all(
    item.damagePhotoKeys.map((key, index) => findReducedPhoto(context, `damage-${item.id}-${index + 1}`, key)),
  );
  return {note: item.damageNote, photos: photos.filter(photo => photo !== null)};
}

export function DamageReport({damage: {note, photos}}: {damage: DamageReportData}) {
  return (
    <Section style={{paddingTop: 8}}>
      <Caption>
        <strong>{note ? 'Arrived damaged: ' : 'Arrived damaged'}</strong>
        {note && <MultilineText text={note} />}
      </Caption>
      {photos.map((photo, index) => (
        <Img
          key={photo.cid}
          src={getImageSource(photo)}
          alt={`Damage photo ${index + 1}`}
          width={PHOTO_WIDTH}
          style={{display: 'inline-block', verticalAlign: 'top', margin: '8px 8px 0 0', borderRadius: 12}}
        />
      ))}
    </Section>
  );
}
