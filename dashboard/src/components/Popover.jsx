import clsx from 'clsx';
import {Popover as RadixPopover} from 'radix-ui';

import styles from './Popover.module.css';

/** A non-modal panel, named `label`, that the `trigger` button opens. */
export function Popover({
  trigger,
  label,
  open,
  onOpenChange,
  className,
  children,
  ...contentProps
}) {
  return (
    <RadixPopover.Root open={open} onOpenChange={onOpenChange}>
      <RadixPopover.Trigger asChild>{trigger}</RadixPopover.Trigger>
      <RadixPopover.Portal>
        <RadixPopover.Content
          aria-label={label}
          align="start"
          sideOffset={6}
          collisionPadding={12}
          className={clsx(styles.popover, className)}
          {...contentProps}>
          {children}
        </RadixPopover.Content>
      </RadixPopover.Portal>
    </RadixPopover.Root>
  );
}
