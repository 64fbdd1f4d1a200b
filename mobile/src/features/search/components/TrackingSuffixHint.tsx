import {isTrackingSuffixTooShort, type SearchQuery} from '@postnook/domain/search/searchQuery';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';

export function TrackingSuffixHint({query}: {query: SearchQuery}) {
  const {t} = useTranslation();
  return isTrackingSuffixTooShort(query) && <Notice tone="info" icon={Info} title={t('search.shortTrackingNumber')} />;
}
