import { createNumberMask, formatWithMask } from 'react-native-mask-input';
import { parseYen } from '@/domain/parse/amount';

const YEN_MASK = createNumberMask({ prefix: ['¥'], delimiter: ',', precision: 0 });

/** Text that is no amount stays as typed, because the mask would turn `12.3` into 123. */
export function maskYen(text: string): string {
  const amount = parseYen(text);
  return amount === null ? text : formatWithMask({ text: String(amount), mask: YEN_MASK }).masked;
}
