import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { ListGroup } from '@/components/common/ListGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { DateRow } from '@/components/schedule/DateRow';
import { TimeRow } from '@/components/schedule/TimeRow';
import { tints } from '@/constants/theme';
import { useTaskForm } from '@/hooks/activity/use-task-form';
import type { TaskPublic } from '@/types/api.generated';

import { RecordFormScreen } from './RecordFormScreen';

export function TaskFormScreen({ task }: { task: TaskPublic | undefined }): ReactElement {
  const { t } = useTranslation(['activity', 'schedule']);
  const taskForm = useTaskForm(task);
  const { values, setFieldValue } = taskForm.form;

  return (
    <RecordFormScreen
      {...taskForm}
      title={t(task ? 'tasks.edit' : 'tasks.create')}
      deletionTarget={task && { collection: 'tasks', recordId: task.id, name: task.title }}
    >
      <FormField
        name="title"
        label={t('tasks.titleLabel')}
        autoFocus={!task}
        returnKeyType="done"
      />
      <FormField name="notes" label={t('tasks.notesLabel')} multiline />
      <ListGroup>
        <SwitchRow
          icon="flag-outline"
          tint={tints.green}
          title={t('tasks.dueLabel')}
          value={values.hasDueDate}
          onValueChange={(hasDueDate) => void setFieldValue('hasDueDate', hasDueDate)}
        />
        {values.hasDueDate && (
          <>
            <DateRow
              title={t('schedule:date')}
              value={values.date}
              onChange={(date) => void setFieldValue('date', date)}
            />
            <TimeRow
              title={t('schedule:time')}
              value={values.time}
              onChange={(time) => void setFieldValue('time', time)}
            />
          </>
        )}
      </ListGroup>
    </RecordFormScreen>
  );
}
