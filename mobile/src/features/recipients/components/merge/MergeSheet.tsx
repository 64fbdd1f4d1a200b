import {combineRecipients} from '@postnook/domain/merge/combineRecipients';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Column, Row} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {Notice} from '@app/components/primitives/notice';
import {Pill} from '@app/components/primitives/pill';
import {Touchable} from '@app/components/primitives/touchable';
import {formatRecipientDetails, joinParts} from '@app/utils/format';
import {showToast} from '@app/utils/toast';
import {useMergeMutation} from '../../hooks/useMergeMutation';
import {useStyles} from './MergeSheet.styles';

function RecordOption({record, isKept, onPress}: {record: Recipient; isKept: boolean; onPress: () => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const lines = [
    joinParts(record.archived && t('common.movedOut'), formatRecipientDetails(record), record.externalId),
    joinParts(record.email, record.phone),
  ].filter(Boolean);
  return (
    <Touchable
      role="radio"
      aria-checked={isKept}
      label={joinParts(record.name, ...lines)}
      onPress={onPress}
      style={[styles.record, isKept && styles.keptRecord]}
    >
      <Row gap="xs" justify="space-between">
        <Column fill>
          <NameText>{record.name}</NameText>
        </Column>
        {isKept && <Pill tone="success" icon={Check} label={t('recipientStatus.merge.keep')} />}
      </Row>
      {lines.map(line => (
        <AppText key={line} variant="label" color="textSecondary">
          {line}
        </AppText>
      ))}
    </Touchable>
  );
}

interface MergeSheetProps {
  records: [Recipient, Recipient];
  isVisible: boolean;
  onClose: () => void;
}

export function MergeSheet({records, isVisible, onClose}: MergeSheetProps) {
  const {t} = useTranslation();
  const mergeMutation = useMergeMutation();
  const [chosenRecord, setChosenRecord] = useState<Recipient | null>(null);
  const [first, second] = records;
  const kept = records.find(record => record === chosenRecord) ?? (first.archived && !second.archived ? second : first);
  const merged = kept === first ? second : first;
  const combined = combineRecipients(kept, merged);

  function handleSuccess(): void {
    onClose();
    showToast('success', t('recipientStatus.merge.done', {name: getDisplayName(combined)}));
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('recipientStatus.merge.title')}
      message={t('recipientStatus.merge.message')}
      confirmLabel={t('recipientStatus.merge.confirm')}
      isDestructive
      requiresConnection
      isLoading={mergeMutation.isPending}
      onConfirm={() => mergeMutation.mutate({keptId: kept.id, mergedId: merged.id}, {onSuccess: handleSuccess})}
    >
      <Column gap="xs" role="radiogroup">
        {records.map(record => (
          <RecordOption
            key={record.id}
            record={record}
            isKept={record === kept}
            onPress={() => setChosenRecord(record)}
          />
        ))}
      </Column>
      {combined.email && (
        <Notice
          tone="info"
          icon={Mail}
          title={t('recipientStatus.merge.emailGoesTo', {email: combined.email})}
          message={t('recipientStatus.merge.newCode')}
        />
      )}
    </ConfirmSheet>
  );
}
