import {useRef, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {getColor} from '../../styles/theme';
import {Photo} from './Photo';

const maxScale = 4;
const doubleTapScale = 2.5;
const minSwipeDistance = 60;

const styles = StyleSheet.create({
  fill: {flex: 1},
  photo: {flex: 1, backgroundColor: 'transparent'},
});

const Viewport = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${getColor('mapLand')};
`;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/**
 * A photo that zooms with a pinch or a double tap, and pans while zoomed. At its
 * normal size, a swipe calls `onSwipe` with 1 (next) or -1 (previous).
 */
export function ZoomablePhoto({uri, label, onSwipe}) {
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const view = useRef({scale: 1, x: 0, y: 0, width: 0, height: 0}).current;

  function updateView(changes) {
    Object.assign(view, changes);
    const maxX = (view.width * (view.scale - 1)) / 2;
    const maxY = (view.height * (view.scale - 1)) / 2;
    view.x = clamp(view.x, -maxX, maxX);
    view.y = clamp(view.y, -maxY, maxY);
    scale.setValue(view.scale);
    offset.setValue({x: view.x, y: view.y});
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange}) =>
      updateView({scale: clamp(view.scale * scaleChange, 1, maxScale)}),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => updateView({scale: view.scale > 1 ? 1 : doubleTapScale}));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({changeX, changeY}) =>
      updateView({x: view.x + changeX, y: view.y + changeY}),
    )
    .onEnd(({translationX}, isSuccess) => {
      if (
        isSuccess &&
        view.scale === 1 &&
        Math.abs(translationX) >= minSwipeDistance
      ) {
        onSwipe(-Math.sign(translationX));
      }
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <Viewport
        accessible
        role="img"
        aria-label={label}
        onLayout={({nativeEvent: {layout}}) =>
          updateView({width: layout.width, height: layout.height})
        }>
        <Animated.View
          style={[
            styles.fill,
            {transform: [...offset.getTranslateTransform(), {scale}]},
          ]}>
          <Photo
            uri={uri}
            resizeMode="contain"
            iconSize={48}
            style={styles.photo}
          />
        </Animated.View>
      </Viewport>
    </GestureDetector>
  );
}
