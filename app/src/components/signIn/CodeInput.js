import {radii} from '@saaf/design-tokens';
import {StyleSheet, TextInput, View} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../../styles/theme';
import {extractDigits} from '../../utils/digits';
import {Row, Text} from '../base';

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});

const DigitBox = styled.View`
  flex: 1;
  min-height: 60px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.card}px;
  border-width: ${({$isCurrent}) => ($isCurrent ? 2 : 1)}px;
  border-color: ${({theme, $borderColor}) => theme.colors[$borderColor]};
  background-color: ${getColor('surface')};
`;

/** One box per digit over a single input, so that pasting, autofill and screen readers work. */
export function CodeInput({label, value, length, hasError, onChange}) {
  const idleBorderColor = hasError ? 'textDanger' : 'controlBorder';

  return (
    <View>
      <Row aria-hidden>
        {Array.from({length}, (_, index) => (
          <DigitBox
            key={index}
            $isCurrent={index === value.length}
            $borderColor={
              index === value.length && !hasError ? 'accent' : idleBorderColor
            }>
            <Text variant="title">{value[index]}</Text>
          </DigitBox>
        ))}
      </Row>
      <TextInput
        accessibilityLabel={label}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        keyboardAppearance="dark"
        style={styles.input}
        onChangeText={text => onChange(extractDigits(text).slice(0, length))}
      />
    </View>
  );
}
