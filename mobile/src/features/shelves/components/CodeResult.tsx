import {isSameCode, matchesCode, type ItemCode} from '@postnook/domain/shelves/itemCode';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import type {ActiveCheck} from '../hooks/useShelfCheck';
import {CheckRow} from './CheckRow';
import {useStyles} from './styles';
import {UnexpectedRow} from './UnexpectedRow';

/** More rows would cover the camera; the check's list has them all. */
const MAX_ROW_COUNT = 3;

interface CodeResultProps {
  check: ActiveCheck;
  code: ItemCode;
  style?: StyleProp<ViewStyle>;
}

/** What the check made of the code that was last scanned or typed. */
export function CodeResult({check, code, style}: CodeResultProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const items = check.items.filter(item => matchesCode(item, code));
  const unexpected = items.length === 0 && check.unexpectedItems.find(entry => isSameCode(entry.code, code));
  const sharedText = items.length > 1 && t('shelves.scanner.shared', {count: items.length});
  useAnnouncement(sharedText || t(items.length > 0 ? 'shelves.scanner.found' : 'shelves.check.sections.unexpected'));
  if (items.length === 0 && !unexpected) return null;

  return (
    <ListCard style={style}>
      {sharedText && (
        <AppText variant="label" weight="bold" style={styles.row}>
          {sharedText}
        </AppText>
      )}
      {items.slice(0, MAX_ROW_COUNT).map(item => (
        <CheckRow key={item.id} check={check} item={item} />
      ))}
      {unexpected && <UnexpectedRow check={check} unexpected={unexpected} />}
    </ListCard>
  );
}
