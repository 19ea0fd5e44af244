import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/activity/DetailLine';
import { RecordFormScreen } from '@/components/activity/RecordFormScreen';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TimeRow } from '@/components/schedule/TimeRow';
import { tints } from '@/constants/theme';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useQuietHoursForm } from '@/hooks/notifications/use-quiet-hours-form';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-runtime';

import { PermissionBanner } from './PermissionBanner';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const openSystemSettings = useAction(() => notifications.openSystemSettings());
  const quietHoursForm = useQuietHoursForm();
  const { values, errors, setFieldValue } = quietHoursForm.form;

  return (
    <RecordFormScreen {...quietHoursForm} title={t('title')}>
      <PermissionBanner />
      {permission === 'granted' && (
        <ListGroup title={t('thisPhone')}>
          <ListRow
            icon="bell-check-outline"
            tint={tints.green}
            title={t('allowed')}
            description={t('allowedHint')}
            onPress={openSystemSettings.run}
          />
        </ListGroup>
      )}
      <ListGroup title={t('allDevices')}>
        <SwitchRow
          icon="moon-waning-crescent"
          tint={tints.indigo}
          title={t('quietHours.title')}
          description={t('quietHours.hint')}
          value={values.isEnabled}
          onValueChange={(isEnabled) => void setFieldValue('isEnabled', isEnabled)}
        />
        {values.isEnabled && (
          <>
            <TimeRow
              icon="weather-sunset-down"
              title={t('quietHours.start')}
              value={values.start}
              onChange={(time) => void setFieldValue('start', time)}
            />
            <TimeRow
              icon="weather-sunset-up"
              title={t('quietHours.end')}
              value={values.end}
              onChange={(time) => void setFieldValue('end', time)}
            />
          </>
        )}
      </ListGroup>
      {errors.end !== undefined && (
        <DetailLine icon="alert-circle-outline" tone="error" text={t('errors.quiet_hours_empty')} />
      )}
    </RecordFormScreen>
  );
}
