import {useTranslation} from 'react-i18next';
import {useToast} from '../components/base';
import {useDevice} from './useDevice';
import {useRuntime} from './useRuntime';

/**
 * Returns `enqueue(entry, confirmation)`, which puts `entry` in the outbox, shows
 * `confirmation` or the failure as a toast, and resolves to whether it was stored.
 */
export function useEnqueue() {
  const {t} = useTranslation('outbox');
  const {showToast} = useToast();
  const {haptics} = useDevice();
  const {outbox} = useRuntime();

  return async (entry, confirmation) => {
    try {
      await outbox.enqueue(entry);
    } catch {
      showToast(t('saveFailed'), {tone: 'danger'});
      return false;
    }
    haptics.vibrate('success');
    showToast(confirmation);
    return true;
  };
}
