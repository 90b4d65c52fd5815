import {spacing} from '@saaf/design-tokens';
import {createContext, useRef} from 'react';
import {ScrollView} from 'react-native';

/** A ref in which a field keeps its view while it has the focus. */
export const FocusedFieldContext = createContext({current: null});

/** A ScrollView that keeps the focused TextField in view when the keyboard takes part of its height. */
export function FormScrollView({ref, ...scrollViewProps}) {
  const ownRef = useRef(null);
  const scrollRef = ref ?? ownRef;
  const focusedFieldRef = useRef(null);

  function revealFocusedField({nativeEvent: {layout}}) {
    focusedFieldRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (left, top, width, height) => {
        const bottomAlignedOffset = top + height + spacing.xl - layout.height;
        const y = Math.max(0, Math.min(top, bottomAlignedOffset));
        scrollRef.current?.scrollTo({y, animated: false});
      },
    );
  }

  return (
    <FocusedFieldContext.Provider value={focusedFieldRef}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        {...scrollViewProps}
      />
    </FocusedFieldContext.Provider>
  );
}
