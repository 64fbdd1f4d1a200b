import {MAX_BATCH_SIZE} from '@postnook/domain/intake/batch';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserSearch from 'lucide-react-native/icons/user-search';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Row} from '@app/components/primitives/layout';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {Touchable} from '@app/components/primitives/touchable';
import {useRecipient} from '@app/hooks/useRoster';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import type {BatchEntry} from '../batchEntries';
import {THUMBNAIL_SIZE, useStyles} from './CaptureList.styles';

const BADGES = {
  reading: {icon: null, color: 'onDark'},
  waiting: {icon: CloudOff, color: 'onDark'},
  matched: {icon: Check, color: 'successOnDark'},
  unmatched: {icon: UserSearch, color: 'warningOnDark'},
  unreadable: {icon: PenLine, color: 'warningOnDark'},
  duplicate: {icon: Copy, color: 'warningOnDark'},
  archived: {icon: UserSearch, color: 'warningOnDark'},
  refused: {icon: X, color: 'errorOnDark'},
} as const;

interface CaptureThumbnailProps extends Pick<BatchEntry, 'id' | 'state' | 'packageNumber' | 'item'> {
  number: number;
  onSelect: (id: string) => void;
}

/** Memoized, because every step of one photo's upload rebuilds all of the batch's entries. */
const CaptureThumbnail = memo(function CaptureThumbnail({
  id,
  state,
  packageNumber,
  item,
  number,
  onSelect,
}: CaptureThumbnailProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const recipient = useRecipient(state === 'matched' ? item?.recipientId : null);
  const stateText = recipient ? getDisplayName(recipient) : t(`intake.state.${state}`);
  const {icon: Icon, color} = BADGES[state];

  return (
    <Touchable
      label={t('intake.scan.shot', {number, state: stateText})}
      onPress={() => onSelect(id)}
      style={styles.shot}
    >
      <Thumbnail item={item} captureId={id} size={THUMBNAIL_SIZE} />
      <View style={[styles.badge, {backgroundColor: colors[color]}]}>
        {Icon ? (
          <Icon size={12} strokeWidth={2.75} color={colors.navy} />
        ) : (
          <ActivityIndicator color={colors.navy} style={styles.spinner} />
        )}
      </View>
      <AppText variant="caption" weight="bold" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {packageNumber ?? stateText}
      </AppText>
    </Touchable>
  );
});

interface CaptureListProps {
  entries: BatchEntry[];
  onSelect: (id: string) => void;
}

/** The batch's photos, newest first, each with its number and the state of its match. */
export function CaptureList({entries, onSelect}: CaptureListProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const label = t('intake.scan.progress', {count: entries.length, max: MAX_BATCH_SIZE});

  return (
    <Row role="group" aria-label={label} style={styles.tray}>
      {entries.length === 0 ? (
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('intake.scan.emptyList')}
        </AppText>
      ) : (
        <FlatList
          horizontal
          data={[...entries].reverse()}
          keyExtractor={entry => entry.id}
          renderItem={({item: {id, state, packageNumber, item}, index}) => (
            <CaptureThumbnail
              id={id}
              state={state}
              packageNumber={packageNumber}
              item={item}
              number={entries.length - index}
              onSelect={onSelect}
            />
          )}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
    </Row>
  );
}
