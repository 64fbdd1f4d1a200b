import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {View} from 'react-native';
import {Notice} from '@app/components/primitives/notice';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {joinParts} from '@app/utils/format';

/** A failure that is not about one field, such as a timeout. */
export function FailureNotice({title, message}: {title: string; message: string}) {
  useAnnouncement(joinParts(title, message));
  return (
    <View role="alert" accessible>
      <Notice tone="danger" icon={CloudAlert} title={title} message={message} />
    </View>
  );
}
