import { createContext, use } from 'react';
import { WORDINGS, type Wording } from '@/locales/wording';

export const WordingContext = createContext<Wording>(WORDINGS.ja);

export const useWording = (): Wording => use(WordingContext);
