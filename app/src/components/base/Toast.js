import {radii, spacing} from '@saaf/design-tokens';
import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {getColor, toneColors} from '../../styles/theme';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

const toastDurationMs = 4500;
const toneIcons = {
  accent: 'circle-check',
  info: 'info',
  warning: 'triangle-alert',
  danger: 'circle-alert',
};

const ToastContext = createContext(null);

const Bubble = styled(Row)`
  position: absolute;
  top: ${({$topInset}) => $topInset + spacing.xs}px;
  left: ${spacing.lg}px;
  right: ${spacing.lg}px;
  padding: 14px ${spacing.lg}px;
  pointer-events: none;
  border-radius: ${radii.card}px;
  border-width: 1px;
  border-color: ${({theme, $color}) => theme.colors[$color]};
  background-color: ${getColor('surfaceRaised')};
`;

/** Shows one toast at a time above its children. */
export function ToastProvider({children}) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const controls = useMemo(
    () => ({
      showToast: (message, {tone = 'accent'} = {}) => setToast({message, tone}),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toastDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={controls}>
      {children}
      {toast && (
        <Bubble
          role="status"
          gap="md"
          $topInset={insets.top}
          $color={toneColors[toast.tone]}>
          <Icon name={toneIcons[toast.tone]} color={toneColors[toast.tone]} />
          <Text variant="label">{toast.message}</Text>
        </Bubble>
      )}
    </ToastContext.Provider>
  );
}

/** @returns {{showToast: (message: string, options?: {tone?: keyof typeof toneIcons}) => void}} */
export function useToast() {
  return useContext(ToastContext);
}
