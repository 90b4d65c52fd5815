import clsx from 'clsx';

import styles from './Badge.module.css';

/**
 * A status as icon, word and color together.
 *
 * @param {object} props
 * @param {'neutral' | 'muted' | 'success' | 'info' | 'warning' | 'danger'} [props.tone]
 * @param {import('react').ElementType} [props.icon]
 * @param {import('react').ReactNode} [props.children]
 */
export function Badge({tone = 'neutral', icon: Icon, children, ...spanProps}) {
  return (
    <span className={clsx(styles.badge, styles[tone])} {...spanProps}>
      {Icon && <Icon size={13} strokeWidth={2.25} />}
      {children}
    </span>
  );
}
