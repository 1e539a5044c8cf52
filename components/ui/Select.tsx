import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipGroup, type ChoiceProps } from './ChipGroup';
import { Dialog } from './Dialog';
import { FieldButton } from './FieldButton';
import { Icon } from './Icon';

interface Props<T> extends ChoiceProps<T> {
  look: 'field' | 'chip';
  highlighted?: boolean;
}

/** Shows the chosen option, or its own label while the value is null, and lists the rest in a dialog. */
export function Select<T>({ look, highlighted, onChange, ...choice }: Props<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen =
    choice.value === null ? undefined : choice.options.find(({ value }) => value === choice.value);
  const text = chosen?.label ?? choice.label;
  const trigger = {
    'aria-label': chosen ? `${choice.label}: ${text}` : text,
    onPress: () => setIsOpen(true),
  };

  function choose(value: T): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      {look === 'chip' ? (
        <Chip label={text} selected={!!chosen} trailingIcon="caret-down" {...trigger} />
      ) : (
        <FieldButton highlighted={highlighted} style={styles.field} {...trigger}>
          <AppText size="label" bold={!!chosen}>
            {text}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </FieldButton>
      )}
      {isOpen && (
        <Dialog title={choice.label} onClose={() => setIsOpen(false)}>
          <ChipGroup {...choice} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: 'space-between', alignSelf: 'stretch' },
});
