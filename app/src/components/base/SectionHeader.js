import {sizes, spacing} from '@saaf/design-tokens';
import {StyleSheet} from 'react-native';
import {Button} from './Button';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

const styles = StyleSheet.create({
  subheading: {minHeight: sizes.touchTarget},
  label: {paddingTop: spacing.sm},
});

/** @param {{action?: {label: string, onPress: () => void}}} props */
export function SectionHeader({title, icon, action, variant = 'subheading'}) {
  return (
    <Row style={styles[variant]}>
      {icon && <Icon name={icon} size={18} />}
      <Text role="heading" variant={variant} isFlexible>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}
