import { Snackbar } from 'react-native-snackbar';
import type { Toaster } from '@/services/toast';

export const toaster: Toaster = {
  show: ({ durationMs, ...toast }) =>
    Snackbar.show({ ...toast, duration: durationMs, numberOfLines: 4 }),
};
