import {zodResolver} from '@hookform/resolvers/zod';
import {createNameSchema} from '@postnook/domain/organisations/name';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Avatar} from '@app/components/primitives/avatar';
import {TouchableCard} from '@app/components/primitives/card';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {Column, Row} from '@app/components/primitives/layout';
import {NameText} from '@app/components/primitives/name-text';
import {Sheet} from '@app/components/primitives/sheet';
import {useMembership} from '@app/hooks/contexts';
import {useStaffPreferencesMutation} from '@app/hooks/useStaffPreferencesMutation';
import {useTheme} from '@app/theme/ThemeContext';
import {joinParts} from '@app/utils/format';

const profileSchema = z.object({displayName: createNameSchema('Enter your name')});

function ProfileForm({onSaved}: {onSaved: () => void}) {
  const {t} = useTranslation();
  const {displayName} = useMembership().staffUser;
  const {mutate, isPending} = useStaffPreferencesMutation();
  const {control, handleSubmit} = useForm({resolver: zodResolver(profileSchema), defaultValues: {displayName}});
  const saveProfile = handleSubmit(profile => mutate(profile, {onSuccess: onSaved}));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('settings.profile.name')}
        hint={t('settings.profile.hint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void saveProfile()}
      />
      <AppButton label={t('common.save')} onPress={saveProfile} isLoading={isPending} requiresConnection />
    </>
  );
}

export function ProfileCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {staffUser, organisation} = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = () => setIsEditing(false);

  return (
    <>
      <TouchableCard
        label={t('settings.profile.edit', {name: staffUser.displayName})}
        onPress={() => setIsEditing(true)}
      >
        <Row gap="sm">
          <Avatar name={staffUser.displayName} size={64} isProminent />
          <Column fill>
            <NameText variant="title">{staffUser.displayName}</NameText>
            <AppText variant="label" color="textSecondary" numberOfLines={1}>
              {staffUser.email}
            </AppText>
            <AppText variant="label" weight="bold" color="accentText" numberOfLines={2}>
              {joinParts(t(`settings.roles.${staffUser.role}`), organisation.name)}
            </AppText>
          </Column>
          <Pencil size={18} color={colors.textSecondary} />
        </Row>
      </TouchableCard>
      <Sheet isVisible={isEditing} onClose={stopEditing} title={t('settings.profile.title')}>
        <ProfileForm onSaved={stopEditing} />
      </Sheet>
    </>
  );
}
