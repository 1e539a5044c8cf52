import type { ControllerFieldState, RefCallBack } from 'react-hook-form';

interface Controlled {
  field: { value: string; onChange: (text: string) => void; onBlur: () => void; ref: RefCallBack };
  fieldState: ControllerFieldState;
}

interface InputProps extends Omit<Controlled['field'], 'onChange'> {
  onChangeText: (text: string) => void;
  problem?: string;
}

/** Connects a form's field to a `TextField`. */
export const inputProps = ({
  field: { value, onChange, onBlur, ref },
  fieldState,
}: Controlled): InputProps => ({
  value,
  onBlur,
  ref,
  onChangeText: onChange,
  problem: fieldState.error?.message,
});
