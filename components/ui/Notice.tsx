import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export const Notice = ({ icon, text, tone }: Props): ReactElement => (
  <Row role={tone === 'warning' || tone === 'loss' ? 'alert' : undefined} style={styles.notice}>
    <Icon name={icon} tone={tone} />
    <AppText tone={tone}>{text}</AppText>
  </Row>
);

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start', flexShrink: 1 } });
