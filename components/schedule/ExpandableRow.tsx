import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';

interface ExpandableRowProps {
  icon: IconName;
  tint: string;
  title: string;
  description: string;
  children: (collapseRow: () => void) => ReactNode;
}

/** A list row that shows a picker beneath itself while it is expanded. */
export function ExpandableRow({ children, ...rowProps }: ExpandableRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
        onPress={() => {
          Keyboard.dismiss();
          setIsExpanded(!isExpanded);
        }}
      />
      {isExpanded && children(() => setIsExpanded(false))}
    </>
  );
}
