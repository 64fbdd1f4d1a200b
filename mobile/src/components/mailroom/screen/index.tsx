import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {ConnectionBanner} from '@app/components/mailroom/connection-banner';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {ScreenHeader, type ScreenHeaderProps} from '@app/components/primitives/screen-header';
import {useBottomInset} from '@app/hooks/useBottomInset';
import {space} from '@app/theme/tokens';
import {useStyles} from './styles';

interface ScreenProps extends ScreenHeaderProps {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list; its children then get no padding. */
  isScrollable?: boolean;
  /** When the server last confirmed the screen's data, for the offline banner. */
  savedAt?: number;
  /** Adds pull-to-refresh to a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
}

/** The `contentContainerStyle` for a screen's own list. */
export function useListContentStyle(): ViewStyle {
  return {paddingHorizontal: space.page, paddingBottom: useBottomInset() + space.md};
}

export function Screen({
  footer,
  isScrollable = true,
  savedAt,
  onRefresh,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <ConnectionBanner savedAt={savedAt} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + space.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[styles.content, {paddingBottom: (footer ? 0 : bottomInset) + space.md}]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{opened: bottomInset}}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, {paddingBottom: bottomInset + space.xs}]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
