import type { ReactElement } from 'react';
import type { Task } from '@/hooks/useTask';
import { useWording } from '@/hooks/useWording';
import { Bar } from './Bar';
import { Button } from './Button';
import { Footer } from './Footer';

/** Takes the footer's place while a task runs. */
export function TaskFooter({ task, label }: { task: Task; label: string }): ReactElement | null {
  const { t } = useWording();
  if (task.progress === null) return null;
  return (
    <Footer summary={{ label, figure: <Bar share={task.progress} label={label} /> }}>
      <Button kind="secondary" label={t('common.cancel')} onPress={task.cancel} />
    </Footer>
  );
}
