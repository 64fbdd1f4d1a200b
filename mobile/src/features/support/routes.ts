import type {ScreenMap} from '@app/navigation/routes';
import type {HelpArticle} from './helpArticles';
import {ContactSupportScreen} from './screens/ContactSupportScreen';
import {HelpArticleScreen} from './screens/HelpArticleScreen';
import {SupportScreen} from './screens/SupportScreen';

export type SupportRoutes = {
  Support: undefined;
  HelpArticle: {articleId: HelpArticle['id']};
  ContactSupport: undefined;
};

export const supportScreens: ScreenMap = {
  Support: SupportScreen,
  HelpArticle: HelpArticleScreen,
  ContactSupport: ContactSupportScreen,
};
