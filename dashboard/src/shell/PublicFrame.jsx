import {useTranslation} from 'react-i18next';

import {Select} from '../components/fields/Select';
import {MutedText, Row} from '../components/Layout';
import {Logo} from '../components/Logo';
import {languages} from '../services/i18n';
import {storedLanguage} from '../services/storedValues';
import styles from './PublicFrame.module.css';

/** The frame of the screens that precede the shell; `aside` fills a second column. */
export function PublicFrame({title, aside, children}) {
  const {t, i18n} = useTranslation('shell');
  return (
    <div className={styles.frame}>
      <title>{t('documentTitle', {title})}</title>
      <div className={styles.column}>
        <Row as="header" isSpread>
          <Logo />
          <Select
            aria-label={t('account.language')}
            options={languages}
            value={i18n.language}
            onChange={storedLanguage.set}
          />
        </Row>
        <main className={styles.main}>
          <h1 className="visually-hidden">{title}</h1>
          {children}
        </main>
        <MutedText as="footer" isSmall>
          {t('disclaimer')}
        </MutedText>
      </div>
      {aside && <aside className={styles.aside}>{aside}</aside>}
    </div>
  );
}
