import {useNavigation} from '@react-navigation/native';
import {sizes, spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOutboxItems} from '../../hooks/useOutboxItems';
import {Icon, Text, Touchable} from '../base';

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    marginBottom: spacing.xs,
  },
});

const waitingStyle = {
  icon: 'cloud-off',
  color: 'warning',
  background: 'surfaceWarning',
};
const refusedStyle = {
  icon: 'circle-alert',
  color: 'textDanger',
  background: 'surfaceDanger',
};

function describeOutbox(items, isOnline) {
  const refusedCount = items.filter(item => item.error).length;
  if (refusedCount > 0) {
    return {...refusedStyle, textKey: 'refused', count: refusedCount};
  }
  if (!isOnline) {
    return {
      ...waitingStyle,
      textKey: items.length > 0 ? 'offlineWaiting' : 'offline',
      count: items.length,
    };
  }
  // An item on its first attempt is usually sent before the banner could be read.
  return items.some(item => item.attempts > 0)
    ? {...waitingStyle, textKey: 'waiting', count: items.length}
    : null;
}

/** The `banner` of a `Screen`: says that the phone is offline or has unsent items, and opens their list. */
export function OutboxBanner() {
  const {t} = useTranslation('outbox');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const description = describeOutbox(useOutboxItems(), useIsOnline());

  if (!description) {
    return null;
  }
  const {icon, color, background, textKey, count} = description;
  const Container = count > 0 ? Touchable : View;
  return (
    <Container
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}]}
      {...(count > 0 && {onPress: () => navigation.navigate('Outbox')})}>
      <Icon name={icon} size={18} color={color} />
      <Text
        variant={isCompact ? 'captionStrong' : 'label'}
        color={color}
        isFlexible>
        {t(`banner.${textKey}`, {count})}
      </Text>
      {count > 0 && <Icon name="chevron-right" size={18} color={color} />}
    </Container>
  );
}
