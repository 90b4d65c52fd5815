import {sizes, spacing} from '@saaf/design-tokens';
import {StyleSheet, View} from 'react-native';
import styled, {ThemeProvider} from 'styled-components/native';
import {Icon, Text, Touchable} from '../components/base';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {getColor} from '../styles/theme';

const raisedButtonSize = 54;
const maxLabelScale = 1.1;

const styles = StyleSheet.create({
  // A tab grows from the width of its label, so that long translations fit on narrow phones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: raisedButtonSize,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  iconSlot: {width: raisedButtonSize, height: sizes.icon, alignItems: 'center'},
});

const Bar = styled.View`
  flex-direction: row;
  padding: ${spacing.xs}px ${spacing.xs}px ${({$bottomInset}) => $bottomInset}px;
  border-top-width: 1px;
  border-top-color: ${getColor('surfaceBorder')};
  background-color: ${getColor('surface')};
`;

const RaisedButton = styled.View`
  position: absolute;
  bottom: -2px;
  width: ${raisedButtonSize}px;
  height: ${raisedButtonSize}px;
  align-items: center;
  justify-content: center;
  border-radius: ${raisedButtonSize / 2}px;
  border-width: 4px;
  border-color: ${getColor('surface')};
  background-color: ${getColor('accent')};
`;

function limitTextScale(theme) {
  return {...theme, textScale: Math.min(theme.textScale, maxLabelScale)};
}

function Tab({title, icon, isRaised, isSelected, onPress}) {
  const color = isSelected ? 'textAccent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}>
      <View style={styles.iconSlot}>
        {isRaised ? (
          <RaisedButton>
            <Icon name={icon} color="textOnAccent" />
          </RaisedButton>
        ) : (
          <Icon name={icon} color={color} />
        )}
      </View>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxLabelScale}
        adjustsFontSizeToFit>
        {title}
      </Text>
    </Touchable>
  );
}

/** The bottom tabs, drawn from each route's `title`, `icon` and `isRaised` options. Hidden while typing. */
export function TabBar({state, descriptors, navigation, insets}) {
  const isKeyboardVisible = useIsKeyboardVisible();

  function openTab(route, isSelected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <ThemeProvider theme={limitTextScale}>
      <Bar role="tablist" $bottomInset={insets.bottom}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            {...descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => openTab(route, index === state.index)}
          />
        ))}
      </Bar>
    </ThemeProvider>
  );
}
