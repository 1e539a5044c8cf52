import type { QuestionState } from '@/store/questionStore';
import { useStores } from './useStores';

export const useConfirm = (): QuestionState['confirm'] => useStores().question.getState().confirm;
