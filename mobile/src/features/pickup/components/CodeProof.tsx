import {getCodeHolderIds, type Collector} from '@postnook/domain/pickups/eligibility';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Mail from 'lucide-react-native/icons/mail';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';
import {AppButton} from '@app/components/app-button';
import {AppText} from '@app/components/app-text';
import {CodeInput} from '@app/components/code-input';
import {Row} from '@app/components/layout';
import {useRecipient} from '@app/hooks/useRoster';
import type {CodeEntry} from '../hooks/useCodeEntry';
import {useSendCodeMutation} from '../hooks/useSendCodeMutation';
import {CodeStatus} from './CodeStatus';
import {LockCountdown} from './LockCountdown';
import {QrScanner} from './QrScanner';

interface CodeProofProps {
  recipient: Recipient;
  collector: Collector;
  entry: CodeEntry;
  isSufficient: boolean;
}

export function CodeProof({recipient, collector, entry, isSufficient}: CodeProofProps) {
  const {t} = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const holder = useRecipient(entry.check && 'holderId' in entry.check ? entry.check.holderId : null);
  const {sendCode, isPending: isSending} = useSendCodeMutation(holder ?? recipient);

  if (entry.lock) return <LockCountdown {...entry.lock} />;

  return (
    <>
      <AppText variant="label" color="textSecondary" align="center">
        {t('pickup.code.prompt')}
      </AppText>
      <CodeInput
        label={t('pickup.code.label')}
        value={entry.code}
        onChange={entry.changeCode}
        isInvalid={entry.check?.result === 'wrong'}
        autoFocus={false}
      />
      <CodeStatus entry={entry} isSufficient={isSufficient} />
      {!isSufficient && (
        <Row wrap justify="space-evenly">
          <AppButton
            label={t('pickup.code.scan')}
            icon={ScanQrCode}
            variant="link"
            size="compact"
            onPress={() => setIsScanning(true)}
          />
          <AppButton
            label={t('pickup.code.sendNew')}
            icon={Mail}
            variant="link"
            size="compact"
            requiresConnection
            isLoading={isSending}
            onPress={sendCode}
          />
        </Row>
      )}
      {isScanning && (
        <Modal onRequestClose={() => setIsScanning(false)} statusBarTranslucent navigationBarTranslucent>
          <QrScanner
            title={t('pickup.scanner.title')}
            isRecipientAccepted={recipientId => getCodeHolderIds(collector, recipient).includes(recipientId)}
            refusalMessage={t('pickup.scanner.otherPerson')}
            onScan={({code}) => {
              setIsScanning(false);
              entry.changeCode(code);
            }}
            onClose={() => setIsScanning(false)}
          />
        </Modal>
      )}
    </>
  );
}
