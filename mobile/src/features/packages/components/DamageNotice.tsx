import type {Item} from '@postnook/domain/items/item';
import {useNavigation} from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import {useTranslation} from 'react-i18next';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {Touchable} from '@app/components/primitives/touchable';
import {space} from '@app/theme/tokens';

export function DamageNotice({item: {damageNote, damagePhotoKeys}}: {item: Item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice tone="warning" icon={PackageX} title={t('intake.damage.arrivedDamaged')} message={damageNote}>
      {damagePhotoKeys.length > 0 && (
        <Row gap="xs" wrap style={{marginTop: space.xs}}>
          {damagePhotoKeys.map((photoKey, index) => (
            <Touchable
              key={photoKey}
              label={t('intake.damage.openPhoto', {number: index + 1})}
              onPress={() => navigation.navigate('PhotoViewer', {photoKey})}
            >
              <Thumbnail item={{photoKey, photoFraming: null}} size={64} />
            </Touchable>
          ))}
        </Row>
      )}
    </Notice>
  );
}
