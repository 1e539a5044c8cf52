import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from './Caption';
import { Touchable, type TouchableProps } from './Touchable';

/** A quiet action. Its touch target reaches into the space around it. */
export const TextLink = ({ label, ...props }: TouchableProps & { label: string }): ReactElement => (
  <Touchable style={styles.link} {...props}>
    <Caption style={styles.label}>{label}</Caption>
  </Touchable>
);

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -8 },
  label: { textDecorationLine: 'underline' },
});
