import {MAX_DAMAGE_PHOTO_COUNT} from '@postnook/domain/intake/damagePhotos';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {AppText} from '@app/components/primitives/app-text';
import {IconButton} from '@app/components/primitives/icon-button';
import {Row} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import type {CaptureEdits} from '@app/store/captureQueueStore';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_BAR_FONT_SCALE} from '@app/theme/tokens';
import type {BatchEntry, EntryDetails} from '../batchEntries';
import {CameraChip, CameraChipBar} from './CameraChip';
import {THUMBNAIL_SIZE, useStyles} from './CaptureList.styles';
import {ShutterRow} from './ShutterRow';

const USUAL_NOTE_NAMES = ['crushed', 'wet', 'open'] as const;

interface DamagePanelProps {
  entry: BatchEntry;
  details: EntryDetails;
  isShooting: boolean;
  onShoot: () => void;
  onEdit: (edits: CaptureEdits) => void;
  onWriteNote: () => void;
  onClose: () => void;
}

/** The camera's controls while it photographs the damage to one package. */
export function DamagePanel({entry, details, isShooting, onShoot, onEdit, onWriteNote, onClose}: DamagePanelProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {damageNote, damagePhotoKeys} = details;

  function clearDamage() {
    onEdit({isDamaged: false, damageNote: null, damagePhotoKeys: []});
    onClose();
  }

  return (
    <>
      <CameraChipBar>
        <CameraChip label={t('intake.damage.writeNote')} icon={PenLine} onPress={onWriteNote} />
        {USUAL_NOTE_NAMES.map(name => t(`intake.damage.notes.${name}`)).map(note => (
          <CameraChip
            key={note}
            label={note}
            isChecked={note === damageNote}
            onPress={() => onEdit({damageNote: note === damageNote ? null : note})}
          />
        ))}
      </CameraChipBar>
      <Row gap="sm" style={styles.tray}>
        {damagePhotoKeys.map((key, index) => (
          <Touchable
            key={key}
            label={t('intake.damage.removePhoto', {number: index + 1})}
            disabled={isShooting}
            onPress={() => onEdit({damagePhotoKeys: damagePhotoKeys.filter(other => other !== key)})}
            style={styles.shot}
          >
            <Thumbnail
              item={entry.item?.damagePhotoKeys.includes(key) ? {photoKey: key, photoFraming: null} : null}
              captureId={key}
              size={THUMBNAIL_SIZE}
            />
            <View style={[styles.badge, {backgroundColor: colors.onDark}]}>
              <X size={12} strokeWidth={2.75} color={colors.navy} />
            </View>
          </Touchable>
        ))}
        {damagePhotoKeys.length === 0 && (
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('intake.damage.emptyList', {max: MAX_DAMAGE_PHOTO_COUNT})}
          </AppText>
        )}
      </Row>
      <ShutterRow
        canShoot={!isShooting && damagePhotoKeys.length < MAX_DAMAGE_PHOTO_COUNT}
        onShoot={onShoot}
        doneButton={{label: t('intake.damage.next'), disabled: isShooting, onPress: onClose}}
      >
        <IconButton
          icon={Undo}
          color="onDark"
          label={t('intake.damage.clear')}
          disabled={isShooting}
          onPress={clearDamage}
        />
      </ShutterRow>
    </>
  );
}
