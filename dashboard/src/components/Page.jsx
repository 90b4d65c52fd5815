import {useTranslation} from 'react-i18next';

import {usePageTitle} from '../hooks/usePageTitle';
import {MutedText, Row, Stack} from './Layout';
import styles from './Page.module.css';

/**
 * The frame of every page: document title, header, scrolling content and an
 * optional drawer beside it.
 *
 * @param {object} props
 * @param {string} [props.title] The page's name in the sidebar by default.
 * @param {import('react').ReactNode} [props.badge] Shown next to the title.
 * @param {string} [props.description]
 * @param {import('react').ReactNode} [props.actions] Shown at the end of the header.
 * @param {import('react').ReactNode} [props.drawer]
 * @param {import('react').ReactNode} [props.children]
 */
export function Page({title, badge, description, actions, drawer, children}) {
  const {t} = useTranslation();
  const pageTitle = usePageTitle();
  const heading = title ?? pageTitle;
  return (
    <div className={styles.page}>
      <title>{t('documentTitle', {title: heading})}</title>
      <Stack gap={12} className={styles.content}>
        <Row as="header" gap={12} isSpread>
          <Row gap={12}>
            <h1>{heading}</h1>
            {badge}
          </Row>
          <Row>{actions}</Row>
        </Row>
        {description && <MutedText as="p">{description}</MutedText>}
        {children}
      </Stack>
      {drawer}
    </div>
  );
}
