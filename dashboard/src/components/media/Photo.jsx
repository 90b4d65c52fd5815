import clsx from 'clsx';
import {ImageOff} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '../Dialog';
import styles from './Photo.module.css';

/** An image that fills its box, or an icon when it fails to load. */
export function Photo({url, alt, className}) {
  const {t} = useTranslation();
  const [failedUrl, setFailedUrl] = useState(null);
  if (url === failedUrl) {
    return (
      <span
        role="img"
        aria-label={t('media.unavailable')}
        className={clsx(styles.photo, className)}>
        <ImageOff size={20} />
      </span>
    );
  }
  return (
    <img
      src={url}
      alt={alt}
      loading="lazy"
      className={clsx(styles.photo, className)}
      onError={() => setFailedUrl(url)}
    />
  );
}

/** A photo that opens at full size in a dialog titled `label`. */
export function PhotoButton({url, label, isThumbnail = false, className}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        type="button"
        aria-label={label}
        className={clsx(styles.button, className)}
        onClick={() => setIsOpen(true)}>
        <Photo url={isThumbnail ? `${url}&size=thumbnail` : url} alt="" />
      </button>
      {isOpen && (
        <Dialog title={label} size="large" onClose={() => setIsOpen(false)}>
          <Photo url={url} alt={label} className={styles.fullSize} />
        </Dialog>
      )}
    </>
  );
}

/** A row of thumbnails, numbered from `firstNumber`. */
export function PhotoStrip({urls, firstNumber = 1}) {
  const {t} = useTranslation();
  return (
    urls.length > 0 && (
      <div className={styles.strip}>
        {urls.map((url, index) => (
          <PhotoButton
            key={url}
            url={url}
            label={t('media.photo', {number: firstNumber + index})}
            isThumbnail
          />
        ))}
      </div>
    )
  );
}
