import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormScreen } from '@/components/activity/RecordFormScreen';
import { FormField } from '@/components/common/FormField';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ScheduleField } from '@/components/schedule/ScheduleField';
import { tints } from '@/constants/theme';
import { useRoutineForm } from '@/hooks/routines/use-routine-form';
import { useRoutineAgents } from '@/hooks/routines/use-routines';
import { useMenu } from '@/hooks/use-overlays';
import { useRecord } from '@/hooks/use-records';
import type { RoutinePublic } from '@/types/api.generated';

interface RoutineFormScreenProps {
  routine?: RoutinePublic;
  templateName?: string;
}

export function RoutineFormScreen({ routine, templateName }: RoutineFormScreenProps): ReactElement {
  const { t } = useTranslation('routines');
  const routineForm = useRoutineForm(routine, templateName);
  const { values, setFieldValue } = routineForm.form;
  const agents = useRoutineAgents();
  const selectedAgent = useRecord('agents', values.agentId);
  const showMenu = useMenu();

  function showAgents(): void {
    showMenu({
      title: t('form.agent'),
      options: agents.map(({ id, name }) => ({
        label: name,
        icon: 'robot-outline',
        isSelected: id === values.agentId,
        onSelect: () => void setFieldValue('agentId', id),
      })),
    });
  }

  return (
    <RecordFormScreen
      {...routineForm}
      title={t(routine ? 'edit' : 'create')}
      deletionTarget={
        routine && { collection: 'routines', recordId: routine.id, name: routine.title }
      }
    >
      <FormField name="title" label={t('form.title')} returnKeyType="done" />
      <FormField
        name="prompt"
        label={t('form.prompt')}
        placeholder={t('form.promptExample')}
        multiline
      />
      <ListGroup>
        <ListRow
          icon="robot-outline"
          tint={tints.indigo}
          title={t('form.agent')}
          description={selectedAgent?.name}
          onPress={routine || agents.length < 2 ? undefined : showAgents}
        />
        <SwitchRow
          icon="pulse"
          tint={tints.pink}
          title={t('form.pulse')}
          description={t('form.pulseHint')}
          value={values.isPulse}
          onValueChange={(isPulse) => void setFieldValue('isPulse', isPulse)}
        />
      </ListGroup>
      <ScheduleField name="schedule" timezone={routine?.timezone} />
    </RecordFormScreen>
  );
}
