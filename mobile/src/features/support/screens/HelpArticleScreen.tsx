import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {Notice} from '@app/components/primitives/notice';
import {Screen} from '@app/components/mailroom/screen';
import type {ScreenProps} from '@app/navigation/routes';
import {useStyles} from './HelpArticleScreen.styles';

export function HelpArticleScreen({navigation, route}: ScreenProps<'HelpArticle'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const article = t(`support.articles.${route.params.articleId}`, {returnObjects: true});

  return (
    <Screen
      title={t('support.articleTitle')}
      footer={
        <AppButton
          label={t('support.stillStuck')}
          variant="secondary"
          onPress={() => navigation.navigate('ContactSupport')}
        />
      }
    >
      <Column>
        <AppText variant="heading" role="heading">
          {article.title}
        </AppText>
        <AppText color="textSecondary">{article.summary}</AppText>
      </Column>
      <ListCard>
        {article.steps.map((step, index) => (
          <Row key={step} gap="sm" align="flex-start" accessible style={styles.step}>
            <View style={styles.number}>
              <AppText variant="label" weight="bold" color="onPrimary" allowFontScaling={false}>
                {index + 1}
              </AppText>
            </View>
            <AppText>{step}</AppText>
          </Row>
        ))}
      </ListCard>
      <Notice tone="accent" icon={Lightbulb} title={t('support.tipTitle')} message={article.tip} />
    </Screen>
  );
}
