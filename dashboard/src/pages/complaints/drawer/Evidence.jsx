import {useTranslation} from 'react-i18next';

import {MutedText, Stack} from '../../../components/Layout';
import {PhotoButton, PhotoStrip} from '../../../components/media/Photo';
import styles from './Drawer.module.css';

/** The worker's before and after photos side by side, and any late ones. */
export function Evidence({report}) {
  const {t} = useTranslation('complaints');
  const photos = [
    {url: report.beforePhotoUrl, label: t('drawer.before')},
    {url: report.afterPhotoUrl, label: t('drawer.after')},
  ].filter(photo => photo.url);

  return (
    <>
      {photos.length > 0 && (
        <Stack as="section" gap={8}>
          <h3>{t('drawer.evidence')}</h3>
          <div className={styles.evidence}>
            {photos.map(({url, label}) => (
              <figure key={label}>
                <PhotoButton url={url} label={label} />
                <MutedText as="figcaption" isSmall>
                  {label}
                </MutedText>
              </figure>
            ))}
          </div>
        </Stack>
      )}
      {report.latePhotoUrls?.length > 0 && (
        <Stack as="section" gap={8}>
          <h3>{t('drawer.latePhotos')}</h3>
          <PhotoStrip urls={report.latePhotoUrls} />
        </Stack>
      )}
    </>
  );
}
