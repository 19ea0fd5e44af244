import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Footnote } from '@/components/store/Footnote';
import { useServerStatus } from '@/hooks/settings/use-server-status';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useLanguage } from '@/hooks/use-language';
import { findText } from '@/locales/i18n';
import type { StatusCheckPublic } from '@/types/api.generated';

/** A check or group that a newer server adds is shown under its own name. */
function CheckGroups({ checks }: { checks: StatusCheckPublic[] }): ReactElement[] {
  const { t } = useTranslation('status');
  const { colors } = useAppTheme();
  const language = useLanguage();
  const groupNames = [...new Set(checks.map(({ group }) => group))];

  return groupNames.map((groupName) => (
    <ListGroup key={groupName} title={findText(language, `statusGroups.${groupName}`) ?? groupName}>
      {checks
        .filter(({ group }) => group === groupName)
        .map(({ name, state, details }) => (
          <ListRow
            key={name}
            icon={state === 'configured' ? 'check-circle' : 'minus-circle-outline'}
            tint={state === 'configured' ? colors.success : colors.warning}
            title={findText(language, `statusChecks.${name}`) ?? name}
            description={[t(`states.${state}`), details.join(', ')].filter(Boolean).join(' · ')}
          />
        ))}
    </ListGroup>
  ));
}

export function OperatorStatusScreen(): ReactElement {
  const { t } = useTranslation('status');
  const statusQuery = useServerStatus();
  return (
    <Screen title={t('title')}>
      <QueryContent query={statusQuery}>
        {({ checks, version }) => (
          <ScrollContent>
            <CheckGroups checks={checks} />
            <Footnote text={t('footnote', { version })} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
