import clsx from 'clsx';
import {LoaderCircle} from 'lucide-react';
import {Link} from 'react-router';

import styles from './Button.module.css';

/**
 * A button, or a link that looks like one when `to` is set.
 *
 * @param {object} props
 * @param {'primary' | 'secondary' | 'danger' | 'text' | 'muted'} [props.variant]
 * @param {'medium' | 'large'} [props.size]
 * @param {import('react').ElementType} [props.icon]
 * @param {boolean} [props.isPending] Shows a spinner and ignores clicks, but keeps the focus.
 * @param {string} [props.to]
 * @param {string} [props.className]
 * @param {import('react').ReactNode} [props.children]
 * @param {import('react').MouseEventHandler} [props.onClick]
 */
export function Button({
  variant = 'secondary',
  size = 'medium',
  icon,
  isPending = false,
  className,
  children,
  onClick,
  ...elementProps
}) {
  const Element = elementProps.to ? Link : 'button';
  const Icon = isPending ? LoaderCircle : icon;
  return (
    <Element
      type={elementProps.to ? undefined : 'button'}
      aria-disabled={isPending || undefined}
      className={clsx(styles.button, styles[variant], styles[size], className)}
      onClick={isPending ? event => event.preventDefault() : onClick}
      {...elementProps}>
      {Icon && <Icon size={17} className={clsx(isPending && styles.spinner)} />}
      {children}
    </Element>
  );
}

/** A button that shows only `icon`; `label` is its accessible name and tooltip. */
export function IconButton({icon: Icon, label, className, ...buttonProps}) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(styles.button, styles.iconOnly, className)}
      {...buttonProps}>
      <Icon size={19} />
    </button>
  );
}
