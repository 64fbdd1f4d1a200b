import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Chip} from '@app/components/primitives/chip';
import {FormTextField} from '@app/components/primitives/form-text-field';
import {IconButton} from '@app/components/primitives/icon-button';
import {Row} from '@app/components/primitives/layout';
import {Section} from '@app/components/primitives/section';
import {RemovedShelfNotices} from '@app/features/shelves/components/RemovedShelfNotices';
import {space} from '@app/theme/tokens';
import type {MailroomForm} from '../hooks/useMailroomForm';

export function ShelvesSection({form}: {form: MailroomForm}) {
  const {t} = useTranslation();
  const {control, mailroom, shelves, setShelves, addNewShelves} = form;

  return (
    <Section title={t('settings.mailroom.shelves')}>
      <AppText variant="label" color="textSecondary">
        {t(shelves.length > 0 ? 'settings.mailroom.shelvesHint' : 'settings.mailroom.shelvesEmpty')}
      </AppText>
      {shelves.length > 0 && (
        <Row wrap style={{columnGap: space.xs}}>
          {shelves.map(shelf => (
            <Chip
              key={shelf}
              label={shelf}
              icon={X}
              accessibilityLabel={t('settings.mailroom.removeShelf', {shelf})}
              onPress={() => setShelves(shelves.filter(other => other !== shelf))}
            />
          ))}
        </Row>
      )}
      <RemovedShelfNotices
        mailroom={mailroom}
        editedShelves={shelves}
        onKeep={shelf => setShelves([...shelves, shelf])}
      />
      <FormTextField
        control={control}
        name="newShelves"
        label={t('settings.mailroom.newShelves')}
        placeholder={t('settings.mailroom.newShelvesPlaceholder')}
        hint={t('settings.mailroom.newShelvesHint')}
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={addNewShelves}
        trailing={
          <IconButton icon={Plus} color="accentText" label={t('settings.mailroom.add')} onPress={addNewShelves} />
        }
      />
    </Section>
  );
}
