import type {LucideIcon} from 'lucide-react-native';
import {Column} from '@app/components/primitives/layout';
import {useTheme} from '@app/theme/ThemeContext';
import type {Tone} from '@app/theme/themes';

export function IconTile({icon: Icon, tone, size = 40}: {icon: LucideIcon; tone: Tone; size?: number}) {
  const {fill, text} = useTheme().tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill}}
    >
      <Icon size={size / 2} color={text} />
    </Column>
  );
}
