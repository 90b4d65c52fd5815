import clsx from 'clsx';
import {X} from 'lucide-react';
import {Dialog as RadixDialog} from 'radix-ui';
import {useTranslation} from 'react-i18next';

import {useFocusReturn} from '../hooks/useFocusReturn';
import {IconButton} from './Button';
import styles from './Dialog.module.css';
import {MutedText, Stack} from './Layout';

/**
 * A modal dialog that is open while it is mounted.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.description]
 * @param {'small' | 'medium' | 'large'} [props.size]
 * @param {import('react').ReactNode} [props.footer] Buttons that stay visible while the body scrolls.
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.children]
 */
export function Dialog({
  title,
  description,
  size = 'medium',
  footer,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const returnFocus = useFocusReturn();
  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        {/* Radix's Overlay injects a style element, which the CSP forbids. */}
        <div className={styles.backdrop}>
          <RadixDialog.Content
            className={clsx(styles.dialog, styles[size])}
            onCloseAutoFocus={returnFocus}
            {...(!description && {'aria-describedby': undefined})}>
            <RadixDialog.Title className={styles.title}>
              {title}
            </RadixDialog.Title>
            <Stack className={styles.body}>
              {description && (
                <RadixDialog.Description asChild>
                  <MutedText as="p">{description}</MutedText>
                </RadixDialog.Description>
              )}
              {children}
            </Stack>
            {footer && <div className={styles.footer}>{footer}</div>}
            <IconButton
              icon={X}
              label={t('close')}
              className={styles.close}
              onClick={onClose}
            />
          </RadixDialog.Content>
        </div>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
