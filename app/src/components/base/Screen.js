import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {spacing} from '@saaf/design-tokens';
import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {getColor} from '../../styles/theme';
import {FormScrollView} from './FormScrollView';
import {PullToRefresh} from './PullToRefresh';
import {ScreenHeader} from './ScreenHeader';

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrollContent: {flexGrow: 1, paddingBottom: spacing.xl},
  aboveKeyboard: {paddingTop: spacing.sm, paddingBottom: spacing.sm},
  padded: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});

const Background = styled.View`
  flex: 1;
  padding-top: ${({$topInset}) => $topInset}px;
  background-color: ${getColor('background')};
`;

// Above the tab bar, the bottom padding keeps the footer clear of the raised camera button.
const TabFooter = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.lg}px 20px;
`;

const Footer = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.lg}px
    ${({$bottomInset}) => Math.max($bottomInset, spacing.lg)}px;
  border-top-width: 1px;
  border-top-color: ${getColor('divider')};
  background-color: ${getColor('surface')};
`;

/**
 * The frame of every screen: safe areas, header, keyboard avoidance and a pinned footer.
 *
 * - `title`: without it the screen has no header. `subtitle` and `headerRight` sit beside it.
 * - `banner` spans the screen above the header, except while typing; `footer` holds the main actions.
 * - `isScrollable`: pass false when a child scrolls, such as a CachedList.
 * - `isPadded` adds the gutter, and a gap between children.
 * - `onRefresh` enables pull to refresh, and returns a promise.
 */
export function Screen({
  title,
  subtitle,
  headerRight,
  banner,
  footer,
  isScrollable = true,
  isPadded = true,
  onRefresh,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  const FooterContainer = isAboveTabBar ? TabFooter : Footer;
  const contentBottomInset =
    isAboveTabBar || isKeyboardVisible || footer ? 0 : insets.bottom;

  return (
    // Edge-to-edge Android windows do not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Background $topInset={insets.top}>
        {!isKeyboardVisible && banner}
        {title ? (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            headerRight={headerRight}
          />
        ) : null}
        <View style={[styles.fill, {paddingBottom: contentBottomInset}]}>
          {isScrollable ? (
            <FormScrollView
              ref={scrollRef}
              refreshControl={
                onRefresh && <PullToRefresh onRefresh={onRefresh} />
              }
              contentContainerStyle={[
                styles.scrollContent,
                isPadded && styles.padded,
              ]}>
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, isPadded && styles.padded]}>
              {children}
            </View>
          )}
        </View>
        {footer ? (
          <FooterContainer
            $bottomInset={insets.bottom}
            style={isKeyboardVisible && styles.aboveKeyboard}>
            {footer}
          </FooterContainer>
        ) : null}
      </Background>
    </KeyboardAvoidingView>
  );
}
