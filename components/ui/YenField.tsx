import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS, TEXT_SIZES } from '@/constants/theme';
import { maskYen } from '@/utils/maskYen';
import { TextField, type TextFieldProps } from './TextField';

const LONGEST_TEXT = 20;
const LONGEST_LARGE_TEXT = 7;

interface Props extends TextFieldProps {
  value: string;
  large?: boolean;
}

/** Digits are grouped only once the field is left, since regrouping them would move the caret. */
export function YenField({ value, large, ...props }: Props): ReactElement {
  const text = maskYen(value);
  const isLarge = large && text.length <= LONGEST_LARGE_TEXT;
  return (
    <TextField
      labelPlace="beside"
      inputMode="numeric"
      maxLength={LONGEST_TEXT}
      value={value}
      restingValue={text}
      style={[styles.amount, text === '' ? styles.blank : [styles.filled, isLarge && styles.large]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  amount: { textAlign: 'right', paddingVertical: 0 },
  blank: { fontSize: TEXT_SIZES.body.fontSize },
  filled: { fontFamily: FONTS.bold },
  large: { fontSize: TEXT_SIZES.figure.fontSize },
});
