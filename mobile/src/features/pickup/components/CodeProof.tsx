import {getCodeHolderIds, type Collector} from '@postnook/domain/pickups/eligibility';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mail from 'lucide-react-native/icons/mail';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {CodeInput} from '@app/components/primitives/code-input';
import {FullScreenModal} from '@app/components/primitives/full-screen-modal';
import {Row} from '@app/components/primitives/layout';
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
      <CodeStatus entry={entry} isSufficient={isSufficient} />
      <CodeInput
        label={t('pickup.code.label')}
        value={entry.code}
        onChange={entry.changeCode}
        isInvalid={entry.check?.result === 'wrong'}
        autoFocus={false}
      />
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
        <FullScreenModal onClose={() => setIsScanning(false)}>
          <QrScanner
            title={t('pickup.scanner.title')}
            isRecipientAccepted={recipientId => getCodeHolderIds(collector, recipient).includes(recipientId)}
            rejectedRecipientMessage={t('pickup.scanner.otherPerson')}
            onScan={({code}) => {
              setIsScanning(false);
              entry.changeCode(code);
            }}
            onClose={() => setIsScanning(false)}
          >
            <AppButton
              label={t('pickup.scanner.type')}
              icon={Keyboard}
              variant="secondary"
              onPress={() => setIsScanning(false)}
            />
          </QrScanner>
        </FullScreenModal>
      )}
    </>
  );
}
