import {useTranslation} from 'react-i18next';

import styles from './Skeleton.module.css';

/** A loading placeholder made of `count` blocks of the given size. */
export function Skeleton({height = 16, width = '100%', count = 1}) {
  const {t} = useTranslation();
  return (
    <div
      role="status"
      aria-busy
      aria-label={t('loading')}
      className={styles.blocks}>
      {Array.from({length: count}, (_, index) => (
        <SkeletonBlock key={index} height={height} width={width} />
      ))}
    </div>
  );
}

/** One decorative block, for a placeholder that announces itself. */
export function SkeletonBlock({height = 14, width = '70%'}) {
  return <div className={styles.block} style={{height, width}} />;
}
