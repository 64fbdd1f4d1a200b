import {MAX_WRONG_CODE_COUNT} from '@postnook/domain/pickups/codeLock';
import {SECOND_MS} from '@postnook/domain/shared/time';
import {formatInTimeZone} from 'date-fns-tz';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Row, TextColumn} from '@app/components/primitives/layout';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useNow} from '@app/hooks/useNow';
import {useStyles} from './styles';

/** Counts down `durationMs` from `startsAt`, a time on this device's clock. */
export function LockCountdown({startsAt, durationMs}: {startsAt: number; durationMs: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  useAnnouncement(t('pickup.code.locked'));
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - startsAt);
  const duration = formatInTimeZone(Math.max(0, durationMs - elapsedMs), 'UTC', 'm:ss');

  return (
    <>
      <Row gap="sm" wrap>
        <IconTile icon={Lock} tone="danger" />
        <TextColumn>
          <AppText weight="bold">{t('pickup.code.locked')}</AppText>
        </TextColumn>
        <AppText
          variant="display"
          role="timer"
          aria-label={t('pickup.code.lockedFor', {duration})}
          style={styles.countdown}
        >
          {duration}
        </AppText>
      </Row>
      <AppText variant="label" color="textSecondary">
        {t('pickup.code.lockedMessage', {count: MAX_WRONG_CODE_COUNT})}
      </AppText>
    </>
  );
}
