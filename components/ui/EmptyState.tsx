import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, hint, children }: Props): ReactElement => (
  <Card>
    <View style={styles.message}>
      <Icon name={icon} size={32} tone="secondary" />
      <AppText size="label" bold centered>
        {title}
      </AppText>
      <AppText tone="secondary" centered>
        {hint}
      </AppText>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 8, paddingVertical: 10 },
});
