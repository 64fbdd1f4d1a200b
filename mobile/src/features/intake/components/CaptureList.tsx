import {getFirstName} from '@postnook/domain/text/firstName';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserSearch from 'lucide-react-native/icons/user-search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Row, TextColumn} from '@app/components/primitives/layout';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {Touchable} from '@app/components/primitives/touchable';
import {useRecipient} from '@app/hooks/useRoster';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import {getInitials} from '@app/utils/format';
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

/** "Susan K." */
function formatShortName(name: string): string {
  const [, surnameInitial] = [...getInitials(name)];
  return surnameInitial ? `${getFirstName(name)} ${surnameInitial}.` : name;
}

function Shot({entry, number, onPress}: {entry: BatchEntry; number: number; onPress: () => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const recipient = useRecipient(entry.state === 'matched' ? entry.item?.recipientId : null);
  const caption = recipient ? formatShortName(recipient.name) : t(`intake.state.${entry.state}`);
  const {icon: Icon, color} = BADGES[entry.state];

  return (
    <Touchable label={t('intake.scan.shot', {number, state: caption})} onPress={onPress} style={styles.shot}>
      <Thumbnail item={entry.item} captureId={entry.id} size={THUMBNAIL_SIZE} />
      <View style={[styles.badge, {backgroundColor: colors[color]}]}>
        {Icon ? (
          <Icon size={13} strokeWidth={2.75} color={colors.navy} />
        ) : (
          <ActivityIndicator color={colors.navy} style={styles.spinner} />
        )}
      </View>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {caption}
      </AppText>
    </Touchable>
  );
}

interface CaptureListProps {
  entries: BatchEntry[];
  onSelect: (id: string) => void;
  onAddByHand: () => void;
}

/** The batch's photos, newest first, each with its match. */
export function CaptureList({entries, onSelect, onAddByHand}: CaptureListProps) {
  const styles = useStyles();
  const {t} = useTranslation();

  if (entries.length === 0) {
    return (
      <Row gap="sm" wrap style={styles.empty}>
        <TextColumn>
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('intake.scan.emptyTray')}
          </AppText>
        </TextColumn>
        <AppButton
          label={t('intake.scan.addByHand')}
          icon={PenLine}
          variant="secondary"
          size="compact"
          onPress={onAddByHand}
        />
      </Row>
    );
  }
  return (
    <FlatList
      horizontal
      data={[...entries].reverse()}
      keyExtractor={entry => entry.id}
      renderItem={({item: entry, index}) => (
        <Shot entry={entry} number={entries.length - index} onPress={() => onSelect(entry.id)} />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}
