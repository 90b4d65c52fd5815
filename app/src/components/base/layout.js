import {spacing} from '@saaf/design-tokens';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../../styles/theme';

function FlexBox({
  direction,
  gap,
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}) {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  const layoutStyle = {
    flexDirection: direction,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
    ...(isFlexible && {flex: 1}),
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

/** Lays out children horizontally. `gap` is a spacing token name or "none". */
export function Row({gap = 'sm', align = 'center', ...props}) {
  return <FlexBox direction="row" gap={gap} align={align} {...props} />;
}

/** Lays out children vertically. `gap` is a spacing token name or "none". */
export function Column({gap = 'sm', ...props}) {
  return <FlexBox direction="column" gap={gap} {...props} />;
}

export const Divider = styled.View`
  height: 1px;
  background-color: ${getColor('divider')};
`;
