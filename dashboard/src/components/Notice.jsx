import clsx from 'clsx';
import {CircleAlert, CircleCheck, Info, TriangleAlert} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {translateError} from '../services/errorMessages';
import styles from './Notice.module.css';

const iconByTone = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/**
 * An inline message.
 *
 * @param {{tone?: 'info' | 'success' | 'warning' | 'danger', action?: import('react').ReactNode}} props
 */
export function Notice({tone = 'info', action, children}) {
  const Icon = iconByTone[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx(styles.notice, styles[tone])}>
      <Icon size={18} />
      <div className={styles.message}>{children}</div>
      {action}
    </div>
  );
}

/** Shows the translated message of `error`, or nothing without one. */
export function ErrorNotice({error}) {
  const {t} = useTranslation();
  return error && <Notice tone="danger">{translateError(t, error)}</Notice>;
}
