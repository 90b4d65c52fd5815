import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import styled from 'styled-components/native';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {getColor} from '../../styles/theme';
import {Icon} from '../base';

const pulseDurationMs = 1600;

const Stage = styled.View`
  height: 104px;
  align-items: center;
  justify-content: center;
  background-color: ${getColor('mapLand')};
`;

const Ring = styled(Animated.View)`
  position: absolute;
  width: 96px;
  height: 96px;
  border-radius: 48px;
  border-width: 2px;
  border-color: ${getColor('accent')};
`;

/** Takes the place of the map until a fix arrives. */
export function LocatingRings() {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    progress.setValue(0);
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: pulseDurationMs,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [1, 0],
  });
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.3, 1],
  });
  return (
    <Stage aria-hidden>
      <Ring style={{opacity, transform: [{scale}]}} />
      <Icon name="locate-fixed" color="textAccent" />
    </Stage>
  );
}
