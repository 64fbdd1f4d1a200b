import type {Item} from '@postnook/domain/items/item';
import {getOpenPackageNumber} from '@postnook/domain/packageNumbers/packageNumber';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';

/** Asks staff to write an open item's number on its box, unless that is `oldNumber`, which is there already. */
export function NewNumberNotice({item, oldNumber}: {item: Item; oldNumber: number | null}) {
  const {t} = useTranslation();
  const packageNumber = getOpenPackageNumber(item);
  if (packageNumber === null || packageNumber === oldNumber) return null;
  return (
    <Notice
      tone="warning"
      icon={PenLine}
      title={t('packages.newNumber.title', {number: packageNumber})}
      message={oldNumber === null ? null : t('packages.newNumber.message', {number: oldNumber})}
    />
  );
}
