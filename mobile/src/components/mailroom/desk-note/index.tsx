import type {Recipient} from '@postnook/domain/recipients/recipient';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';

/** What staff should know whenever they deal with this person. It renders nothing for a person without a note. */
export function DeskNote({recipient}: {recipient: Recipient | undefined}) {
  const {t} = useTranslation();
  if (!recipient?.deskNote) return null;
  return <Notice tone="indigo" icon={StickyNote} title={t('people.deskNote')} message={recipient.deskNote} />;
}
