import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PULSE_TEMPLATES } from '@/constants/pulse-templates';
import { useCurrentTime } from '@/hooks/activity/use-current-time';
import { useRecordForm, type RecordForm } from '@/hooks/activity/use-record-form';
import { useUser } from '@/hooks/use-records';
import type { RoutinePublic } from '@/types/api.generated';
import { convertToLocalTime, formatLocalTime, parseLocalTime } from '@/utils/local-time';
import { buildRule, parseSchedule, type Schedule } from '@/utils/schedule';

import { useRoutineAgents } from './use-routines';

const DEFAULT_TIME = '09:00';

const schema = z.object({
  agentId: z.string(),
  title: z.string().trim().min(1, 'routine_title_required').max(80, 'text_too_long'),
  prompt: z.string().trim().min(1, 'routine_prompt_required').max(4_000, 'text_too_long'),
  isPulse: z.boolean(),
  schedule: z.custom<Schedule>(),
});

type RoutineFormValues = z.infer<typeof schema>;

/** Edits `routine`, or creates one, starting from the pulse template `templateName` if given. */
export function useRoutineForm(
  routine: RoutinePublic | undefined,
  templateName: string | undefined,
): RecordForm<RoutineFormValues> {
  const { t } = useTranslation('routines');
  const { timezone } = useUser();
  const currentTime = useCurrentTime();
  const [defaultAgent] = useRoutineAgents();

  function getInitialValues(): RoutineFormValues {
    if (routine) {
      const { agentId, title, prompt, isPulse, rrule, startsAt } = routine;
      const schedule = parseSchedule(rrule, parseLocalTime(startsAt));
      return { agentId, title, prompt, isPulse, schedule };
    }
    const template = PULSE_TEMPLATES.find(({ name }) => name === templateName);
    const { date } = convertToLocalTime(currentTime, timezone);
    return {
      agentId: defaultAgent?.id ?? '',
      title: template ? t(`templates.${template.name}.title`) : '',
      prompt: template ? t(`templates.${template.name}.prompt`) : '',
      isPulse: template !== undefined,
      schedule: parseSchedule('FREQ=DAILY', { date, time: template?.time ?? DEFAULT_TIME }),
    };
  }

  return useRecordForm({
    collection: 'routines',
    recordId: routine?.id,
    schema,
    initialValues: getInitialValues(),
    convertToFields: ({ schedule, ...fields }) => ({
      ...fields,
      rrule: buildRule(schedule),
      startsAt: formatLocalTime(schedule),
      timezone,
    }),
  });
}
