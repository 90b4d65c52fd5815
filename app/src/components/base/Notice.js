import {spacing} from '@saaf/design-tokens';
import {Platform, StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsCompact} from '../../hooks/useIsCompact';
import {toneColors} from '../../styles/theme';
import {Button} from './Button';
import {Card} from './Card';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';

const cardTones = {accent: 'selected', warning: 'warning', danger: 'danger'};

// The button's touch target takes the place of the card's bottom padding.
const styles = StyleSheet.create({action: {marginBottom: -spacing.sm}});

/**
 * An inline message about the screen's state.
 * @param {{tone?: keyof typeof toneColors, action?: {label: string, onPress: () => void}}} props
 */
export function Notice({tone = 'info', icon = 'info', title, message, action}) {
  const isCompact = useIsCompact();
  // iOS has no live regions, so VoiceOver would miss a problem that appears after a press.
  const isAnnounced =
    Platform.OS === 'ios' && ['warning', 'danger'].includes(tone);
  useAnnouncement(isAnnounced && (title ?? message));

  return (
    <Card
      tone={cardTones[tone]}
      padding="md"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite">
      <Row
        gap={isCompact ? 'sm' : 'md'}
        align={action || isCompact ? 'flex-start' : 'center'}>
        <Icon name={icon} color={toneColors[tone]} />
        <Column gap="none" align="flex-start" isFlexible>
          {title && (
            <Text variant={isCompact ? 'label' : 'bodyStrong'}>{title}</Text>
          )}
          {message && (
            <Text variant="secondary" color="textPrimary">
              {message}
            </Text>
          )}
          {action && (
            <Button variant="text" style={styles.action} {...action} />
          )}
        </Column>
      </Row>
    </Card>
  );
}
