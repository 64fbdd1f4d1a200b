import type {LucideIcon} from 'lucide-react-native';
import {typeScale} from '@app/theme/tokens';
import {useFontScale} from '@app/theme/useFontScale';

const ICON_SIZE = 16;

/** An icon that is centred on the first line of the `label` text beside it, at any font scale. */
export function LabelIcon({icon: Icon, color}: {icon: LucideIcon; color: string}) {
  const marginTop = (typeScale.label.lineHeight * useFontScale() - ICON_SIZE) / 2;
  return <Icon size={ICON_SIZE} color={color} style={{marginTop, flexShrink: 0}} />;
}
