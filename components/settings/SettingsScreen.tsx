import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useText } from '@/hooks/use-text';

import { SETTINGS_GROUPS } from './settings-groups';

export function SettingsScreen(): ReactElement {
  const getText = useText();
  return (
    <Screen title={getText('settings:title')}>
      <ScrollContent>
        {SETTINGS_GROUPS.map(({ titleKey, rows }, groupIndex) => (
          <ListGroup key={groupIndex} title={titleKey && getText(titleKey)}>
            {rows.map((Row, rowIndex) => (
              <Row key={rowIndex} />
            ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
