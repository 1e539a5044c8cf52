import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  // A phone's screen reader does not announce an alert by its role, as a browser's does.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <AppText role="alert" tone="loss">
      {message}
    </AppText>
  ) : null;
}
