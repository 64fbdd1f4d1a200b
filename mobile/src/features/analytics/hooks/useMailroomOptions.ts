import {useTranslation} from 'react-i18next';
import {useMembership} from '@app/hooks/contexts';

/** All mailrooms, then each by itself. A closed one is listed for its history. Empty when there is only one. */
export function useMailroomOptions(): {value: string | null; label: string}[] {
  const {t} = useTranslation();
  const {mailrooms} = useMembership().organisation;
  if (mailrooms.length === 1) return [];
  return [
    {value: null, label: t('analytics.allMailrooms')},
    ...mailrooms.map(({id, name, isClosed}) => ({
      value: id,
      label: isClosed ? t('analytics.closedMailroom', {name}) : name,
    })),
  ];
}
