import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { COLORS, FONTS, LAYOUT, MAX_FONT_SCALE, RADII, TEXT_SIZES, TONES } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { Caption } from './Caption';
import { ErrorText } from './ErrorText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  labelPlace?: 'above' | 'beside' | 'hidden';
  /** The code of what is wrong with the text. */
  problem?: string | null;
  /** Shown in place of the value while the field is not being typed in. */
  restingValue?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelPlace = 'above',
  problem,
  value,
  restingValue = value,
  style,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const wording = useWording();
  const [isFocused, setIsFocused] = useState(false);
  const isBeside = labelPlace === 'beside';
  return (
    <View style={styles.stack}>
      <View style={isBeside ? styles.beside : styles.stack}>
        {labelPlace !== 'hidden' && (
          <Caption style={isBeside && styles.besideLabel}>{label}</Caption>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!problem}
          value={isFocused ? value : restingValue}
          keyboardAppearance="dark"
          inputAccessoryViewButtonLabel={wording.t('common.done')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={TONES.secondary}
          style={[
            styles.input,
            isBeside && styles.besideInput,
            style,
            isFocused && styles.focused,
            !!problem && styles.invalid,
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </View>
      <ErrorText message={problem && wording.problem(problem)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 4 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  besideLabel: { flex: 1 },
  besideInput: { width: '59%' },
  input: {
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: COLORS.glass,
    color: TONES.primary,
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.label.fontSize,
  },
  focused: { borderColor: COLORS.white },
  invalid: { borderColor: TONES.loss },
});
