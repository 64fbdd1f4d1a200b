import {Image} from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ConfirmSheet} from '@app/components/primitives/confirm-sheet';
import {Column, Row} from '@app/components/primitives/layout';
import {useMembership} from '@app/hooks/contexts';
import {lightTheme} from '@app/theme/themes';
import {useChooseLogoMutation, useRemoveLogoMutation} from '../hooks/useLogoMutations';
import {useStyles} from './LogoRow.styles';

export function LogoRow() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {logoUrl} = useMembership().organisation;
  const chooseMutation = useChooseLogoMutation();
  const removeMutation = useRemoveLogoMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const closeConfirmation = () => setIsConfirmingRemoval(false);

  return (
    <Column gap="sm">
      <Row gap="sm">
        <View style={styles.frame} aria-hidden>
          {logoUrl ? (
            <Image source={logoUrl} contentFit="contain" style={styles.logo} />
          ) : (
            <ImagePlus size={24} color={lightTheme.colors.textSecondary} />
          )}
        </View>
        <Column fill>
          <AppText weight="bold">{t('settings.branding.logo')}</AppText>
          <AppText variant="label" color="textSecondary">
            {t('settings.branding.logoHint')}
          </AppText>
        </Column>
      </Row>
      <Row gap="xs" wrap justify="center">
        <AppButton
          variant="secondary"
          size="compact"
          label={t(logoUrl ? 'settings.branding.changeLogo' : 'settings.branding.addLogo')}
          onPress={() => chooseMutation.mutate()}
          isLoading={chooseMutation.isPending}
          requiresConnection
          style={styles.chooseButton}
        />
        {logoUrl !== null && (
          <AppButton
            variant="dangerLink"
            size="compact"
            label={t('settings.branding.removeLogo')}
            onPress={() => setIsConfirmingRemoval(true)}
            requiresConnection
          />
        )}
      </Row>
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        onClose={closeConfirmation}
        title={t('settings.branding.removeLogoTitle')}
        message={t('settings.branding.removeLogoMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        isLoading={removeMutation.isPending}
        requiresConnection
        onConfirm={() => removeMutation.mutate({base64: null}, {onSuccess: closeConfirmation})}
      />
    </Column>
  );
}
