import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {IconButton} from '@app/components/primitives/icon-button';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column, Row} from '@app/components/primitives/layout';
import {useDeliveryCounts, type EmailGroup} from '@app/features/emails/hooks/useEmailQueries';
import {useLatestEmailGroup} from '@app/hooks/useNotifyAllMutation';
import {useTheme} from '@app/theme/ThemeContext';
import {joinParts} from '@app/utils/format';
import {useOpenPackages} from '../hooks/useOpenPackages';
import {useStyles} from './NotifyProgress.styles';

const SENT = {name: 'sent', icon: CircleCheck, tone: 'success'} as const;
const FAILED = {name: 'failed', icon: MailX, tone: 'danger'} as const;
const DELAYED = {name: 'delayed', icon: MailWarning, tone: 'warning'} as const;
const QUEUED = {name: 'queued', icon: Send, tone: 'info'} as const;

const BAR_ORDER = [SENT, FAILED, DELAYED, QUEUED];
/** The first of these states that has an e-mail is the card's headline. */
const HEADLINE_ORDER = [QUEUED, FAILED, DELAYED, SENT];

export function ProgressCard({group, onClose}: {group: EmailGroup; onClose?: () => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {tones} = useTheme();
  const openPackages = useOpenPackages();
  const counts = useDeliveryCounts(group);

  const headline = HEADLINE_ORDER.find(({name}) => counts[name] > 0);
  if (!headline) return null;
  const states = BAR_ORDER.filter(({name}) => counts[name] > 0);
  const summary = joinParts(...states.map(({name}) => t(`emails.progress.counts.${name}`, {count: counts[name]})));
  const isAllSent = headline === SENT;

  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm">
          <IconTile icon={headline.icon} tone={headline.tone} />
          <Column fill>
            <AppText weight="bold" aria-live="polite">
              {t(`emails.progress.${headline.name}`, {count: counts[headline.name]})}
            </AppText>
            {!isAllSent && (
              <AppText variant="label" color="textSecondary">
                {summary}
              </AppText>
            )}
          </Column>
          {onClose && <IconButton icon={X} label={t('emails.progress.close')} onPress={onClose} />}
        </Row>
        {!isAllSent && (
          <View aria-hidden style={styles.bar}>
            {states.map(({name, tone}) => (
              <View
                key={name}
                style={{flex: counts[name], backgroundColor: tones[tone][name === 'queued' ? 'fill' : 'text']}}
              />
            ))}
          </View>
        )}
        {counts.failed + counts.delayed > 0 && (
          <AppButton
            variant="secondary"
            size="compact"
            label={t('emails.progress.open')}
            onPress={() => openPackages('email_failed')}
          />
        )}
      </Column>
    </Card>
  );
}

/** Shows what has become of the e-mails of this phone's latest Notify all. */
export function NotifyProgress() {
  const group = useLatestEmailGroup();
  const [closedGroupId, setClosedGroupId] = useState<string>();
  if (!group || group.groupId === closedGroupId) return null;
  return <ProgressCard group={group} onClose={() => setClosedGroupId(group.groupId)} />;
}
