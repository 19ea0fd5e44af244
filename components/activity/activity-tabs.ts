import type { ComponentType } from 'react';

import { RoutinesTab } from '@/components/routines/RoutinesTab';
import type { TextKey } from '@/hooks/use-text';

import { JobsTab } from './JobsTab';
import { RemindersTab } from './RemindersTab';
import { TasksTab } from './TasksTab';

interface ActivityTab {
  /** The value of the route's `tab` parameter, as in `/activity?tab=tasks`. */
  name: string;
  labelKey: TextKey;
  Content: ComponentType;
}

/** The first tab is the default. */
export const ACTIVITY_TABS: [ActivityTab, ...ActivityTab[]] = [
  { name: 'tasks', labelKey: 'activity:tasks.title', Content: TasksTab },
  { name: 'reminders', labelKey: 'activity:reminders.title', Content: RemindersTab },
  { name: 'jobs', labelKey: 'activity:jobs.title', Content: JobsTab },
  { name: 'routines', labelKey: 'routines:title', Content: RoutinesTab },
];
