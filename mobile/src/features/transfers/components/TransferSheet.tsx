import type {Item} from '@postnook/domain/items/item';
import {listOpenMailrooms} from '@postnook/domain/mailrooms/mailroom';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Sheet} from '@app/components/primitives/sheet';
import {useMembership} from '@app/hooks/contexts';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {useTheme} from '@app/theme/ThemeContext';
import {useTransferItemsMutation} from '../hooks/useTransferItemsMutation';

interface TransferSheetProps {
  items: Item[];
  isVisible: boolean;
  onClose: () => void;
  /** Defaults to `onClose`. */
  onMoved?: () => void;
}

/** One tap sends the items, because a move can be undone. Items of another mailroom can also be recorded as here. */
export function TransferSheet({items, isVisible, onClose, onMoved = onClose}: TransferSheetProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const currentMailroom = useCurrentMailroom();
  const {transferItems, pendingStep} = useTransferItemsMutation(onMoved);
  const destinations = listOpenMailrooms(useMembership().organisation).filter(({id}) =>
    items.some(item => item.mailroomId !== id),
  );

  function getRowProps(action: 'send' | 'receive', mailroomId: string) {
    const isPending = pendingStep?.action === action && pendingStep.mailroomId === mailroomId;
    return {
      trailing: isPending ? <ActivityIndicator color={colors.accentText} /> : undefined,
      disabled: pendingStep !== null,
      onPress: () => transferItems(items, {action, mailroomId}),
    };
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('transfers.sheet.title')}>
      <AppText color="textSecondary">{t('transfers.sheet.message', {count: items.length})}</AppText>
      <View>
        {destinations.map(({id, name, directions}) => (
          <ListRow
            key={id}
            leading={<IconTile icon={MapPin} tone="accent" />}
            title={name}
            subtitle={directions}
            {...getRowProps('send', id)}
          />
        ))}
        {destinations.includes(currentMailroom) && (
          <ListRow
            leading={<IconTile icon={PackageCheck} tone="success" />}
            title={t('transfers.sheet.here')}
            subtitle={t('transfers.sheet.hereHint', {mailroom: currentMailroom.name})}
            {...getRowProps('receive', currentMailroom.id)}
          />
        )}
      </View>
    </Sheet>
  );
}
