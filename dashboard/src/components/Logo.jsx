import {useTranslation} from 'react-i18next';

import styles from './Logo.module.css';

/** The product's mark and name. */
export function Logo({nameClassName}) {
  const {t} = useTranslation();
  return (
    <span className={styles.logo}>
      <img
        src={`${import.meta.env.BASE_URL}favicon.svg`}
        alt=""
        width={32}
        height={32}
      />
      <span className={nameClassName}>{t('appName')}</span>
    </span>
  );
}
