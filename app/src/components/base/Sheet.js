import {durationsMs, radii, spacing} from '@saaf/design-tokens';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {getColor} from '../../styles/theme';
import {IconButton} from './IconButton';
import {Row} from './layout';
import {Text} from './Text';

const slideDistance = 48;

const styles = StyleSheet.create({
  slider: {maxHeight: '90%'},
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
});

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  justify-content: flex-end;
  background-color: ${getColor('scrim')};
`;

const Panel = styled.View`
  flex-shrink: 1;
  padding-bottom: ${({$bottomInset}) => Math.max($bottomInset, spacing.lg)}px;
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

/** A modal bottom sheet. The scrim, the close button and Android's back button call `onClose`. */
export function Sheet({isVisible, title, onClose, children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <Scrim behavior="padding">
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <SlideIn>
          <Panel $bottomInset={insets.bottom}>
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
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </Panel>
        </SlideIn>
      </Scrim>
    </Modal>
  );
}
