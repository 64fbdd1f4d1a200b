import {getTextColorOnBrand} from '@postnook/domain/notifications/brandColors';
import {BRAND_COLOR_PRESETS, brandColorSchema, type Branding} from '@postnook/domain/organisations/branding';
import Check from 'lucide-react-native/icons/check';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Column, Row} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useStyles} from './BrandColorField.styles';

export function BrandColorField({control}: {control: Control<Branding>}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {field} = useController({control, name: 'brandColor'});
  const currentColor = brandColorSchema.safeParse(field.value).data;

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="brandColor"
        label={t('settings.branding.color')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Row wrap justify="space-between" role="radiogroup">
        {BRAND_COLOR_PRESETS.map(({name, color}) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`settings.branding.colors.${name}`)}
            aria-checked={color === currentColor}
            onPress={() => field.onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, {backgroundColor: color}]}>
              {color === currentColor && <Check size={20} color={getTextColorOnBrand(color)} />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
