import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';

export const waveformBarCount = 28;

const minBarHeight = 4;

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {width: 3, borderRadius: 1.5},
});

/**
 * Draws one bar per level, from 0 to 1. The first `progress` (0 to 1) of the
 * bars are highlighted.
 */
export function Waveform({levels, progress = 1, height = 26}) {
  const {colors} = useTheme();

  const getBarStyle = (level, index) => ({
    height: minBarHeight + level * (height - minBarHeight),
    backgroundColor:
      index < progress * levels.length ? colors.accent : colors.controlBorder,
  });

  return (
    <View aria-hidden style={[styles.bars, {height}]}>
      {levels.map((level, index) => (
        <View key={index} style={[styles.bar, getBarStyle(level, index)]} />
      ))}
    </View>
  );
}
