import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {IconButton} from '@app/components/primitives/icon-button';
import {Column, Row} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useStyles} from './ScanPage.styles';

interface ScanPageCardProps {
  uri: string;
  index: number;
  pageCount: number;
  disabled: boolean;
  onMove: (index: number) => void;
  onRetake: () => void;
  onRemove: () => void;
}

export function ScanPageCard({uri, index, pageCount, disabled, onMove, onRetake, onRemove}: ScanPageCardProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const number = index + 1;

  return (
    <Card style={styles.card}>
      <Row gap="xxs">
        <Touchable
          label={t('requests.scan.enlarge', {number})}
          onPress={() => navigation.navigate('PhotoViewer', {uri})}
        >
          <Image source={uri} contentFit="contain" cachePolicy="none" style={styles.cardPage} />
        </Touchable>
        <Column fill gap="xxs">
          <AppText variant="title" style={styles.title}>
            {t('requests.scan.page', {number})}
          </AppText>
          <Row justify="space-between">
            <IconButton
              icon={ArrowUp}
              color="text"
              label={t('requests.scan.moveUp', {number})}
              disabled={disabled || index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              color="text"
              label={t('requests.scan.moveDown', {number})}
              disabled={disabled || number === pageCount}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              icon={Camera}
              color="text"
              label={t('requests.scan.retake', {number})}
              disabled={disabled}
              onPress={onRetake}
            />
            <IconButton
              icon={Trash}
              color="error"
              label={t('requests.scan.remove', {number})}
              disabled={disabled}
              onPress={onRemove}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
