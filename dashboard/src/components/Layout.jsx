import clsx from 'clsx';

import styles from './Layout.module.css';

/** Lays out its children vertically; `gap` is 0, 4, 8, 12, 16 or 24 pixels. */
export function Stack({as: Element = 'div', gap = 16, className, ...props}) {
  return (
    <Element
      className={clsx(styles.stack, styles[`gap${gap}`], className)}
      {...props}
    />
  );
}

/** Lays out its children in a row that wraps. */
export function Row({
  as: Element = 'div',
  gap = 8,
  isSpread = false,
  className,
  ...props
}) {
  return (
    <Element
      className={clsx(
        styles.row,
        styles[`gap${gap}`],
        isSpread && styles.spread,
        className,
      )}
      {...props}
    />
  );
}

/** Lays out its children in equal columns, which collapse when space is short. */
export function Columns(props) {
  return <div className={styles.columns} {...props} />;
}

/** Secondary text; `isSmall` selects the caption size. */
export function MutedText({as: Element = 'span', isSmall = false, ...props}) {
  return (
    <Element
      className={clsx(styles.muted, isSmall && styles.small)}
      {...props}
    />
  );
}

/** A surface with an optional heading, and an `action` beside the heading. */
export function Card({title, action, className, children}) {
  return (
    <Stack as="section" gap={12} className={clsx(styles.card, className)}>
      {title && (
        <Row isSpread>
          <h2>{title}</h2>
          {action}
        </Row>
      )}
      {children}
    </Stack>
  );
}
