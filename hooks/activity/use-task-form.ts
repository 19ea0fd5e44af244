import { z } from 'zod';

import { useUser } from '@/hooks/use-records';
import type { TaskPublic } from '@/types/api.generated';
import { convertToInstant, convertToLocalTime, END_OF_DAY } from '@/utils/local-time';

import { useCurrentTime } from './use-current-time';
import { useRecordForm, type RecordForm } from './use-record-form';

const schema = z.object({
  title: z.string().trim().min(1, 'task_title_required').max(500, 'text_too_long'),
  notes: z.string().max(10_000, 'text_too_long'),
  hasDueDate: z.boolean(),
  date: z.string(),
  time: z.string(),
});

export function useTaskForm(task: TaskPublic | undefined): RecordForm<z.infer<typeof schema>> {
  const { timezone } = useUser();
  const currentTime = useCurrentTime();
  return useRecordForm({
    collection: 'tasks',
    recordId: task?.id,
    schema,
    initialValues: {
      title: task?.title ?? '',
      notes: task?.notes ?? '',
      hasDueDate: Boolean(task?.due),
      ...convertToLocalTime(task?.due ?? currentTime, timezone),
      ...(!task?.due && { time: END_OF_DAY }),
    },
    convertToFields: ({ title, notes, hasDueDate, ...dueTime }) => ({
      title,
      notes: notes || null,
      due: hasDueDate ? convertToInstant(dueTime, timezone) : null,
    }),
  });
}
