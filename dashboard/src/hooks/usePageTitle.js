import {useTranslation} from 'react-i18next';
import {useMatches} from 'react-router';

/** Returns the current page's name in the sidebar, or the product's name outside any page. */
export function usePageTitle() {
  const {t} = useTranslation('shell');
  const page = useMatches().at(-1).handle;
  return t(page ? `pages.${page.path}` : 'appName');
}
