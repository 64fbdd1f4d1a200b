import type {LucideIcon} from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '@app/components/primitives/icon-button';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Sheet} from '@app/components/primitives/sheet';

export interface MenuAction {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A header's button that opens a sheet of the screen's rarer actions. It renders nothing without any. */
export function HeaderMenu({title, actions}: {title: string; actions: MenuAction[]}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton icon={Ellipsis} color="onDark" label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View>
          {actions.map(({icon, isDestructive = false, onPress, ...rowProps}) => (
            <ListRow
              key={rowProps.title}
              {...rowProps}
              leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
              titleColor={isDestructive ? 'error' : 'text'}
              trailing={null}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
