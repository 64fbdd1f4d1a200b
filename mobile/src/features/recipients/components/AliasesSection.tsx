import {zodResolver} from '@hookform/resolvers/zod';
import {updateRecipientCallable} from '@postnook/domain/recipients/callables';
import {MAX_ALIAS_COUNT, type Recipient} from '@postnook/domain/recipients/recipient';
import {aliasSchema} from '@postnook/domain/recipients/recipientFields';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {IconButton} from '@app/components/primitives/icon-button';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {Sheet} from '@app/components/primitives/sheet';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useIsOnline} from '@app/hooks/useConnection';
import {showSavedToast} from '../showSavedToast';

const aliasFormSchema = z.object({alias: aliasSchema});

function AliasForm({isSaving, onSave}: {isSaving: boolean; onSave: (alias: string) => void}) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({resolver: zodResolver(aliasFormSchema), defaultValues: {alias: ''}});
  const saveAlias = handleSubmit(({alias}) => onSave(alias));
  return (
    <>
      <FormTextField
        control={control}
        name="alias"
        label={t('recipients.aliases.label')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => saveAlias()}
      />
      <AppButton label={t('common.save')} requiresConnection isLoading={isSaving} onPress={saveAlias} />
    </>
  );
}

export function AliasesSection({recipient: {id: recipientId, aliases}}: {recipient: Recipient}) {
  const {t} = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const updateMutation = useCallableMutation(updateRecipientCallable);
  const isDisabled = !useIsOnline() || updateMutation.isPending;

  function addAlias(alias: string): void {
    updateMutation.mutate(
      {recipientId, fields: {aliases: [...aliases, alias]}},
      {
        onSuccess(result) {
          setIsAdding(false);
          showSavedToast(t('recipients.aliases.added'), result);
        },
      },
    );
  }

  function removeAlias(alias: string): void {
    updateMutation.mutate({recipientId, fields: {aliases: aliases.filter(otherAlias => otherAlias !== alias)}});
  }

  return (
    <Section title={t('recipients.aliases.title')}>
      <ListCard>
        {aliases.map(alias => (
          <ListRow
            key={alias}
            leading={<IconTile icon={Tag} tone="neutral" />}
            title={alias}
            trailing={
              <IconButton
                icon={X}
                label={t('recipients.aliases.remove', {alias})}
                disabled={isDisabled}
                onPress={() => removeAlias(alias)}
              />
            }
          />
        ))}
        {aliases.length < MAX_ALIAS_COUNT && (
          <ListRow
            leading={<IconTile icon={Plus} tone="accent" />}
            title={t('recipients.aliases.add')}
            subtitle={t('recipients.aliases.hint')}
            disabled={isDisabled}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ListCard>
      <Sheet isVisible={isAdding} onClose={() => setIsAdding(false)} title={t('recipients.aliases.add')}>
        <AliasForm isSaving={updateMutation.isPending} onSave={addAlias} />
      </Sheet>
    </Section>
  );
}
