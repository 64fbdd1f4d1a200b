import type {Mailroom} from '@postnook/domain/mailrooms/mailroom';
import {difference} from 'es-toolkit/array';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeButton} from '@app/components/primitives/notice';
import {useShelfCountsQuery} from '../hooks/useShelfCountsQuery';

interface RemovedShelfNoticesProps {
  /** As it is stored. */
  mailroom: Mailroom;
  editedShelves: string[];
  onKeep: (shelf: string) => void;
}

/** Warns of each shelf that an unsaved edit removes although it holds packages. */
export function RemovedShelfNotices({mailroom, editedShelves, onKeep}: RemovedShelfNoticesProps) {
  const {t} = useTranslation();
  const {getCount} = useShelfCountsQuery(mailroom, {enabled: mailroom.shelves.length > 0});
  return difference(mailroom.shelves, editedShelves).map(shelf => {
    const count = getCount(shelf);
    if (!count) return null;
    return (
      <Notice
        key={shelf}
        tone="warning"
        icon={CircleAlert}
        title={t('shelves.removal.title', {shelf, count})}
        message={t('shelves.removal.message')}
      >
        <NoticeButton label={t('shelves.removal.keep', {shelf})} onPress={() => onKeep(shelf)} />
      </Notice>
    );
  });
}
