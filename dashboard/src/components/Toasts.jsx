import clsx from 'clsx';
import {CircleAlert, CircleCheck, X} from 'lucide-react';
import {Toast} from 'radix-ui';
import {createContext, use, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {translateError} from '../services/errorMessages';
import {IconButton} from './Button';
import styles from './Toasts.module.css';

const successDurationMs = 4000;
const errorDurationMs = 10_000;

const ToastContext = createContext(null);

/** @returns {{showSuccess: (message: string) => void, showError: (error: Error) => void}} */
export function useToast() {
  return use(ToastContext);
}

/** Shows one toast at a time: a new one replaces the current one. */
export function ToastProvider({children}) {
  const {t} = useTranslation();
  const [toast, setToast] = useState(null);
  const toastCount = useRef(0);
  const actions = useMemo(
    () => ({
      showSuccess: message => setToast({id: ++toastCount.current, message}),
      showError: error => setToast({id: ++toastCount.current, error}),
    }),
    [],
  );

  return (
    <Toast.Provider label={t('message')}>
      <ToastContext value={actions}>{children}</ToastContext>
      {toast && (
        <Toast.Root
          key={toast.id}
          className={clsx(styles.toast, toast.error && styles.error)}
          duration={toast.error ? errorDurationMs : successDurationMs}
          onOpenChange={() => setToast(null)}>
          {toast.error ? <CircleAlert size={20} /> : <CircleCheck size={20} />}
          <Toast.Description className={styles.message}>
            {toast.message ?? translateError(t, toast.error)}
          </Toast.Description>
          <Toast.Close asChild>
            <IconButton icon={X} label={t('dismiss')} />
          </Toast.Close>
        </Toast.Root>
      )}
      <Toast.Viewport label={t('messages')} className={styles.viewport} />
    </Toast.Provider>
  );
}
