import { useState } from 'react';
import { monthOf } from '@/domain/dates';
import { countImportedImage } from '@/domain/edits';
import { freeImagesLeft } from '@/domain/plan';
import { readImages, type Batch } from '@/store/readImages';
import { useIsPaid } from './useIsPaid';
import { useLedger, useToday } from './useScreenState';
import { useStores } from './useStores';
import { useTask, type Task } from './useTask';
import { useWording } from './useWording';

interface ImageImport {
  /** Infinity for a subscriber. */
  imagesLeft: number;
  task: Task;
  batch: Batch | null;
  pickerTrouble: 'denied' | 'failed' | null;
  pickAndRead(): Promise<void>;
}

export function useImageImport(): ImageImport {
  const { services, ledger } = useStores();
  const { t } = useWording();
  const task = useTask();
  const [batch, setBatch] = useState<Batch | null>(null);
  const [pickerTrouble, setPickerTrouble] = useState<ImageImport['pickerTrouble']>(null);
  const isPaid = useIsPaid();
  const freeImages = freeImagesLeft(useLedger().importUsage, monthOf(useToday()));
  const imagesLeft = isPaid ? Infinity : freeImages;

  const spend = async (): Promise<void> =>
    isPaid ? undefined : ledger.getState().commit(countImportedImage);

  const pickAndRead = (): Promise<void> =>
    task.run(async (watch) => {
      const images = await services.photos.pick().catch(() => 'failed' as const);
      setPickerTrouble(Array.isArray(images) ? null : images);
      setBatch(null);
      if (Array.isArray(images))
        setBatch(await readImages(services, images, { imagesLeft, spend }, watch));
    }, t('common.saveFailed'));

  return { imagesLeft, task, batch, pickerTrouble, pickAndRead };
}
