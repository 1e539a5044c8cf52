import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from './AppText';

export const Caption = (props: AppTextProps): ReactElement => (
  <AppText size="caption" tone="secondary" {...props} />
);
