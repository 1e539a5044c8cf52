import { createNumberMask, formatWithMask } from 'react-native-mask-input';

const YEN_MASK = createNumberMask({ prefix: ['¥'], delimiter: ',', precision: 0 });

/** Groups plain digits. Other text stays as typed, because the mask would turn `12.3` into 123. */
export function maskYen(text: string): string {
  const plain = text.normalize('NFKC');
  if (!/^[¥\d,]*$/.test(plain)) return text;
  return formatWithMask({ text: plain.replace(/\D/g, ''), mask: YEN_MASK }).masked;
}
