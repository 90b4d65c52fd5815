import {spacing} from '@saaf/design-tokens';
import {StyleSheet} from 'react-native';
import {Button, Card, Column, Row, Text} from '../base';

const styles = StyleSheet.create({
  caption: {
    minHeight: 56,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    columnGap: spacing.md,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingVertical: spacing.xs,
  },
});

/**
 * A still map, given as `children`, above an address and one action.
 *
 * @param {{action?: object}} props `action` holds props of `Button`.
 */
export function LocationCard({title, subtitle, action, children}) {
  return (
    <Card padding="none">
      {children}
      <Row gap="none" style={styles.caption} isWrapping>
        <Column gap="none" style={styles.text} aria-live="polite">
          <Text variant="label">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        {action && <Button variant="text" {...action} />}
      </Row>
    </Card>
  );
}
