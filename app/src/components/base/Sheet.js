import {durationsMs, radii, spacing} from '@saaf/design-tokens';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {getColor} from '../../styles/theme';
import {FormScrollView} from './FormScrollView';
import {IconButton} from './IconButton';
import {Column, Row} from './layout';
import {Text} from './Text';

const slideDistance = 48;

const styles = StyleSheet.create({
  slider: {maxHeight: '100%'},
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
});

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  justify-content: flex-end;
  padding-top: ${({$topInset}) => $topInset}px;
  background-color: ${getColor('scrim')};
`;

const Panel = styled.View`
  flex-shrink: 1;
  padding-bottom: ${({$bottomInset}) => Math.max($bottomInset, spacing.md)}px;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  border-width: 1px;
  border-bottom-width: 0;
  border-color: ${getColor('divider')};
  background-color: ${getColor('background')};
`;

function SlideIn({children}) {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(slideDistance));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : durationsMs.medium;
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [isMotionReduced, translateY]);

  return (
    <Animated.View style={[styles.slider, {transform: [{translateY}]}]}>
      {children}
    </Animated.View>
  );
}

/**
 * A modal bottom sheet. The scrim, the close button and Android's back button call `onClose`.
 * `footer` holds the actions, which stay in view while `children` scroll.
 */
export function Sheet({isVisible, title, onClose, footer, children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <Scrim behavior="padding" $topInset={insets.top}>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <SlideIn>
          <Panel $bottomInset={isKeyboardVisible ? 0 : insets.bottom}>
            <Row style={styles.header}>
              <Text role="heading" variant="subheading" isFlexible>
                {title}
              </Text>
              <IconButton
                icon="x"
                label={t('actions.close')}
                onPress={onClose}
              />
            </Row>
            <FormScrollView contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
            {footer && <Column style={styles.footer}>{footer}</Column>}
          </Panel>
        </SlideIn>
      </Scrim>
    </Modal>
  );
}
