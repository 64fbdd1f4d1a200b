import MapPin from 'lucide-react-native/icons/map-pin';
import {AppText} from '@app/components/primitives/app-text';
import {LabelIcon} from '@app/components/primitives/label-icon';
import {Row} from '@app/components/primitives/layout';
import {useTheme} from '@app/theme/ThemeContext';

export function MailroomName({name}: {name: string}) {
  const {colors} = useTheme();
  return (
    <Row gap="xxs" align="flex-start">
      <LabelIcon icon={MapPin} color={colors.accentText} />
      <AppText variant="label" weight="bold">
        {name}
      </AppText>
    </Row>
  );
}
