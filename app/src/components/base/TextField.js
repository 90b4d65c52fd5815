import {radii, sizes, spacing} from '@saaf/design-tokens';
import {useContext, useEffect, useRef, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getColor} from '../../styles/theme';
import {getFontStyle, maxSystemFontScale} from '../../styles/typography';
import {FocusedFieldContext} from './FormScrollView';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
});

const Frame = styled(Row)`
  padding: 0 ${spacing.lg}px;
  border-radius: ${radii.card}px;
  border-width: 1px;
  border-color: ${({theme, $borderColor}) => theme.colors[$borderColor]};
  background-color: ${getColor('surface')};
`;

/** The message of an invalid field, announced when it appears. */
export function FieldError({message}) {
  useAnnouncement(message);

  return (
    <Row role="alert">
      <Icon name="circle-alert" size={16} color="textDanger" />
      <Text variant="secondary" color="textDanger">
        {message}
      </Text>
    </Row>
  );
}

/** A labelled TextInput with its error or hint below. Other props go to the TextInput. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  variant = 'body',
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {colors, textScale} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef(null);
  const focusedFieldRef = useContext(FocusedFieldContext);
  const text = inputProps.value || inputProps.placeholder || '';
  // A line height on a TextInput moves the text off center on iOS.
  const {fontFamily, fontSize, fontWeight} = getFontStyle({
    variant,
    text,
    textScale,
  });
  const validBorderColor = isFocused ? 'accent' : 'controlBorder';

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    focusedFieldRef.current = frameRef.current;
    return () => {
      focusedFieldRef.current = null;
    };
  }, [isFocused, focusedFieldRef]);

  return (
    <Column>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Frame
        ref={frameRef}
        $borderColor={error ? 'textDanger' : validBorderColor}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxSystemFontScale}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {fontFamily, fontSize, fontWeight, color: colors.textPrimary},
            style,
          ]}
          {...inputProps}
        />
      </Frame>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
