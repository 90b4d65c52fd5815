import {sizes} from '@saaf/design-tokens';
import {useTheme} from 'styled-components/native';
import {Card} from './Card';

const tileStyle = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
  justifyContent: 'center',
};

/** A card that is one option of a single choice. */
export function ChoiceTile({label, isSelected, style, ...cardProps}) {
  const {colors} = useTheme();

  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      tone={isSelected ? 'selected' : 'default'}
      padding="none"
      style={[tileStyle, !isSelected && {borderColor: colors.divider}, style]}
      {...cardProps}
    />
  );
}
