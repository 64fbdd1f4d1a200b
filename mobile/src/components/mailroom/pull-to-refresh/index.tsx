import {useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useIsOnline} from '@app/hooks/useConnection';
import {useTheme} from '@app/theme/ThemeContext';
import {showErrorToast} from '@app/utils/toast';

/** On Android, the scroll view passes `children` and `style` to its `refreshControl`. */
interface PullToRefreshProps extends Pick<RefreshControlProps, 'children' | 'style'> {
  onRefresh: () => Promise<unknown>;
  /** True where iOS draws the spinner over the navy header. */
  isOnDark?: boolean;
}

/** The `refreshControl` of a list. It spins until `onRefresh` settles, and not offline, where no response comes. */
export function PullToRefresh({onRefresh, isOnDark, ...props}: PullToRefreshProps) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);

  function startRefresh(): void {
    if (!isOnline) return;
    setIsPending(true);
    void onRefresh()
      .catch(showErrorToast)
      .finally(() => setIsPending(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isPending && isOnline}
      onRefresh={startRefresh}
      tintColor={isOnDark ? colors.onDark : colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
