import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {Screen} from '@app/components/mailroom/screen';
import {Section} from '@app/components/primitives/section';
import type {ScreenProps} from '@app/navigation/routes';
import {HELP_SECTIONS} from '../helpArticles';

export function SupportScreen({navigation}: ScreenProps<'Support'>) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('support.title')}
      footer={
        <AppButton
          label={t('support.contact.open')}
          icon={MessageSquareText}
          onPress={() => navigation.navigate('ContactSupport')}
        />
      }
    >
      {HELP_SECTIONS.map(section => (
        <Section key={section.id} title={t(`support.sections.${section.id}`)}>
          <ListCard>
            {section.articles.map(({id, icon, tone}) => (
              <ListRow
                key={id}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`support.articles.${id}.title`)}
                subtitle={t(`support.articles.${id}.summary`)}
                onPress={() => navigation.navigate('HelpArticle', {articleId: id})}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <AppText variant="label" color="textSecondary" align="center">
        {t('support.offlineNote')}
      </AppText>
    </Screen>
  );
}
