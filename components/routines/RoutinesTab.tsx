import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/activity/AddButton';
import { RecordList } from '@/components/common/RecordList';
import { PULSE_TEMPLATES } from '@/constants/pulse-templates';
import { useRoutines } from '@/hooks/routines/use-routines';
import { useMenu } from '@/hooks/use-overlays';

import { RoutineRow } from './RoutineRow';

export function RoutinesTab(): ReactElement {
  const { t } = useTranslation('routines');
  const routines = useRoutines();
  const showMenu = useMenu();

  function showTemplates(): void {
    showMenu({
      title: t('create'),
      options: [
        ...PULSE_TEMPLATES.map(({ name, icon, tint }) => ({
          label: t(`templates.${name}.title`),
          icon,
          tint,
          onSelect: () => router.navigate(`/routines/new?template=${name}`),
        })),
        {
          label: t('templates.blank'),
          icon: 'pencil-outline',
          onSelect: () => router.navigate('/routines/new'),
        },
      ],
    });
  }

  return (
    <>
      <RecordList
        records={routines}
        renderRecord={(routine) => <RoutineRow routine={routine} />}
        emptyState={{ emoji: '🌅', title: t('emptyTitle'), hint: t('emptyHint') }}
      />
      <AddButton label={t('create')} onPress={showTemplates} />
    </>
  );
}
