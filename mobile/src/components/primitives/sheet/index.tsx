import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {createContext, useContext, useEffect, useRef, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, useWindowDimensions} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@app/components/primitives/app-text';
import {IconButton} from '@app/components/primitives/icon-button';
import {Column, Row} from '@app/components/primitives/layout';
import {MOTION_DURATION_MS, space} from '@app/theme/tokens';
import {SetSheetCountContext} from './SheetHost';
import {useStyles} from './styles';

/** Tells a text field to use the input that moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

const TALL_SNAP_POINTS = ['100%'];
const ANIMATION = {duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic)};

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** Takes the full height instead of its content's, for content that changes as the user types. */
  isTall?: boolean;
  /** Called when the opening animation ends. A field that takes focus any earlier scrolls the title out of view. */
  onOpened?: () => void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.55} accessible={false} />;
}

/** The content is mounted only while the sheet shows, so its state starts afresh each time. */
export function Sheet({isVisible, onClose, title, isTall = false, onOpened, children}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + space.sm;
  const {height: windowHeight} = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) return;
    isPresentedRef.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) sheetRef.current?.present();
    else sheetRef.current?.dismiss();
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  useEffect(() => {
    if (!isVisible) return;
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [isVisible, setSheetCount]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onChange={snapPointIndex => snapPointIndex >= 0 && onOpened?.()}
      onDismiss={handleDismiss}
      stackBehavior="push"
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      maxDynamicContentSize={windowHeight - topInset}
      topInset={topInset}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      accessible={false}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode={isTall ? 'on-drag' : 'none'}>
        <Column gap="sm" role="dialog" aria-modal style={[styles.content, {paddingBottom: insets.bottom + space.md}]}>
          <Row justify="space-between" gap="xs">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} style={styles.close} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
