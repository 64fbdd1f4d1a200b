import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useTheme} from '@app/theme/ThemeContext';
import {space} from '@app/theme/tokens';
import {joinParts} from '@app/utils/format';
import type {ToastKind} from '@app/utils/toast';
import {useStyles} from './styles';

const APPEARANCE = {
  success: {icon: CircleCheck, color: 'success'},
  error: {icon: CircleAlert, color: 'error'},
  info: {icon: Info, color: 'accentText'},
} as const;

interface ToastCardProps {
  kind: ToastKind;
  isVisible: boolean;
  text1?: string;
  text2?: string;
}

function ToastCard({kind, isVisible, text1, text2}: ToastCardProps) {
  const styles = useStyles();
  const {icon: Icon, color: colorName} = APPEARANCE[kind];
  const color = useTheme().colors[colorName];
  useAnnouncement(isVisible ? joinParts(text1, text2) : null);

  if (!text1) return null;
  return (
    <View aria-hidden={!isVisible} style={[styles.card, {borderLeftColor: color}]}>
      <Icon size={22} color={color} />
      <Column fill>
        <AppText weight="bold">{text1}</AppText>
        {text2 ? (
          <AppText variant="label" color="textSecondary">
            {text2}
          </AppText>
        ) : null}
      </Column>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: props => <ToastCard kind="success" {...props} />,
  error: props => <ToastCard kind="error" {...props} />,
  info: props => <ToastCard kind="info" {...props} />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + space.xxs} />;
}
