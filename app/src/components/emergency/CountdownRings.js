import {useEffect, useState} from 'react';
import {
  ActivityIndicator,
  Animated,
  Easing,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {Text} from '../base';

const maxSize = 290;
const arcRadius = 35;
const arcLength = 2 * Math.PI * arcRadius;
const pulseDurationMs = 1000;

const styles = StyleSheet.create({
  rings: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  halo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: maxSize,
  },
});

function PulsingHalo() {
  const {colors} = useTheme();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: pulseDurationMs,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }),
    );
    animation.start();
    return animation.stop;
  }, [progress]);

  const interpolate = outputRange =>
    progress.interpolate({inputRange: [0, 1], outputRange});
  return (
    <Animated.View
      style={[
        styles.halo,
        {
          backgroundColor: colors.danger,
          opacity: interpolate([0.5, 0]),
          transform: [{scale: interpolate([0.6, 1])}],
        },
      ]}
    />
  );
}

/** The seconds left inside a shrinking arc, and a spinner at 0. */
export function CountdownRings({seconds, totalSeconds}) {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isCompact = useIsCompact();
  const size = Math.min(
    maxSize,
    width * 0.75,
    height * (isCompact ? 0.26 : 0.34),
  );

  return (
    <View style={[styles.rings, {width: size, height: size}]}>
      {!isMotionReduced && <PulsingHalo />}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={50} fill={colors.danger} opacity={0.12} />
          <Circle cx={50} cy={50} r={41} fill={colors.danger} opacity={0.26} />
          <Circle cx={50} cy={50} r={30} fill={colors.danger} />
          {seconds > 0 && (
            <Circle
              cx={50}
              cy={50}
              r={arcRadius}
              fill="none"
              stroke={colors.textDanger}
              strokeWidth={1.8}
              strokeLinecap="round"
              strokeDasharray={[
                (arcLength * seconds) / totalSeconds,
                arcLength,
              ]}
              transform="rotate(-90 50 50)"
            />
          )}
        </Svg>
      </View>
      {seconds > 0 ? (
        <Text
          variant="display"
          color="textOnDanger"
          isFixedSize
          style={{fontSize: size * 0.32, lineHeight: size * 0.42}}>
          {seconds}
        </Text>
      ) : (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.textOnDanger}
        />
      )}
    </View>
  );
}
