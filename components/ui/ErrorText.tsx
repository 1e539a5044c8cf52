import type { ReactElement } from 'react';
import { AppText } from './AppText';

export const ErrorText = ({ message }: { message?: string | null }): ReactElement | null =>
  message ? (
    <AppText role="alert" aria-live="polite" tone="loss">
      {message}
    </AppText>
  ) : null;
