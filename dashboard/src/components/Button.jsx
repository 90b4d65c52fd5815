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
 * @param {boolean} [props.isInactive] Ignores clicks but, unlike `disabled`, keeps the focus.
 * @param {boolean} [props.isPending] Shows a spinner, and makes the button inactive.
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
  isInactive = isPending,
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
      aria-disabled={isInactive || undefined}
      className={clsx(styles.button, styles[variant], styles[size], className)}
      onClick={isInactive ? event => event.preventDefault() : onClick}
      {...elementProps}>
      {Icon && <Icon size={17} className={clsx(isPending && styles.spinner)} />}
      {children}
    </Element>
  );
}

/**
 * A button that shows only `icon`; `label` is its accessible name and tooltip.
 * `isInactive` is as for Button.
 */
export function IconButton({
  icon: Icon,
  label,
  isInactive = false,
  className,
  onClick,
  ...buttonProps
}) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      aria-disabled={isInactive || undefined}
      className={clsx(styles.button, styles.iconOnly, className)}
      onClick={isInactive ? undefined : onClick}
      {...buttonProps}>
      <Icon size={19} />
    </button>
  );
}
