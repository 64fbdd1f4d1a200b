import {getReadableBrandColor, getTextColorOnBrand} from '@postnook/domain/notifications/brandColors';
import {fillTemplate, formatPackageCount, getTemplateValues} from '@postnook/domain/notifications/template';
import {brandColorSchema, type Branding} from '@postnook/domain/organisations/branding';
import {listOfferedServices} from '@postnook/domain/organisations/organisation';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import {Image} from 'expo-image';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useState} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Column, Row} from '@app/components/primitives/layout';
import {Pill} from '@app/components/primitives/pill';
import {useMembership} from '@app/hooks/contexts';
import {ThemeContext} from '@app/theme/ThemeContext';
import {lightTheme} from '@app/theme/themes';
import {useStyles} from './EmailPreview.styles';

const EXAMPLE_ITEM_COUNT = 2;

function PreviewLogo({logoUrl}: {logoUrl: string}) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <View style={styles.logoFrame}>
      <Image
        source={logoUrl}
        contentFit="contain"
        onLoad={({source}) => setAspectRatio(source.width / source.height)}
        style={[styles.logo, {aspectRatio}]}
      />
    </View>
  );
}

function PreviewMessage({brandColor, templateText}: Pick<Branding, 'brandColor' | 'templateText'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {organisation, staffUser} = useMembership();
  const linkColor = getReadableBrandColor(brandColor);

  return (
    <View style={styles.message}>
      <Row gap="sm" style={[styles.band, {backgroundColor: brandColor}]}>
        {organisation.logoUrl !== null && <PreviewLogo logoUrl={organisation.logoUrl} />}
        <AppText weight="bold" style={{color: getTextColorOnBrand(brandColor)}}>
          {organisation.name}
        </AppText>
      </Row>
      <Column gap="xs" style={styles.body}>
        <AppText>
          {fillTemplate(
            templateText,
            getTemplateValues(staffUser.displayName, formatPackageCount(EXAMPLE_ITEM_COUNT), organisation.name),
          )}
        </AppText>
        <View style={[styles.mainButton, {backgroundColor: brandColor}]} aria-hidden>
          <AppText variant="label" weight="bold" align="center" style={{color: getTextColorOnBrand(brandColor)}}>
            {t('settings.branding.preview.onMyWay')}
          </AppText>
        </View>
        <Row gap="sm" style={styles.codePanel} aria-hidden>
          <QrCode size={44} strokeWidth={1.5} color={lightTheme.colors.text} />
          <Column fill>
            <AppText variant="caption" color="textSecondary">
              {t('settings.branding.preview.codeCaption')}
            </AppText>
            <AppText variant="title">{t('settings.branding.preview.code')}</AppText>
          </Column>
        </Row>
        <Row gap="xxs" wrap aria-hidden>
          {listOfferedServices(organisation).map(type => (
            <View key={type} style={[styles.button, {borderColor: linkColor}]}>
              <AppText variant="caption" weight="bold" align="center" style={{color: linkColor}}>
                {REQUEST_TYPE_LABELS[type]}
              </AppText>
            </View>
          ))}
        </Row>
      </Column>
    </View>
  );
}

/** The arrival e-mail with the form's current values. E-mails are always light, whatever the app's appearance. */
export function EmailPreview({control}: {control: Control<Branding>}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {organisation} = useMembership();
  const [colorText, senderName, templateText] = useWatch({control, name: ['brandColor', 'senderName', 'templateText']});
  const brandColor = brandColorSchema.safeParse(colorText).data ?? organisation.brandColor;

  return (
    <Column gap="xs" style={styles.frame}>
      <Row gap="xs" justify="space-between">
        <AppText variant="label" color="textSecondary" numberOfLines={1}>
          {t('settings.branding.preview.from', {name: senderName})}
        </AppText>
        <View>
          <Pill tone="accent" label={t('settings.branding.preview.label')} />
        </View>
      </Row>
      <ThemeContext value={lightTheme}>
        <PreviewMessage brandColor={brandColor} templateText={templateText} />
      </ThemeContext>
    </Column>
  );
}
