import {X} from 'lucide-react';
import {Dialog as RadixDialog} from 'radix-ui';
import {useTranslation} from 'react-i18next';

import {useFocusReturn} from '../hooks/useFocusReturn';
import {IconButton} from './Button';
import styles from './Drawer.module.css';

/**
 * A non-modal panel for the `drawer` slot of Page: the page stays usable
 * beside it. Its children are a DrawerBody and an optional DrawerFooter.
 */
export function Drawer({title, actions, onClose, children}) {
  const {t} = useTranslation();
  const returnFocus = useFocusReturn();
  return (
    <RadixDialog.Root open modal={false} onOpenChange={onClose}>
      <RadixDialog.Content
        className={styles.drawer}
        aria-describedby={undefined}
        onInteractOutside={event => event.preventDefault()}
        onOpenAutoFocus={event => {
          event.preventDefault();
          event.target.focus();
        }}
        onCloseAutoFocus={returnFocus}>
        <div className={styles.header}>
          <RadixDialog.Title>{title}</RadixDialog.Title>
          {actions}
          <IconButton icon={X} label={t('close')} onClick={onClose} />
        </div>
        {children}
      </RadixDialog.Content>
    </RadixDialog.Root>
  );
}

/** The scrolling content of a drawer. */
export function DrawerBody({children}) {
  return <div className={styles.body}>{children}</div>;
}

/** The pinned buttons of a drawer; the last one takes the remaining width. */
export function DrawerFooter({children}) {
  return <div className={styles.footer}>{children}</div>;
}
