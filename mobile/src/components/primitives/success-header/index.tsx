import Check from 'lucide-react-native/icons/check';
import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {AppText} from '@app/components/primitives/app-text';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useTheme} from '@app/theme/ThemeContext';
import {MOTION_DURATION_MS} from '@app/theme/tokens';
import {playHaptic} from '@app/utils/haptics';
import {useStyles} from './styles';

/** Tops the screen that ends a task. On mount it also plays the success haptic and announces `title`. */
export function SuccessHeader({title, message}: {title: string; message: string}) {
  const styles = useStyles();
  const {colors} = useTheme();
  useEffect(() => playHaptic('success'), []);
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <Animated.View aria-hidden entering={ZoomIn.duration(MOTION_DURATION_MS)} style={styles.halo}>
        <View style={styles.disc}>
          <Check size={36} strokeWidth={3} color={colors.card} />
        </View>
      </Animated.View>
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}
