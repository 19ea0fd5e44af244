import { memo, type ReactElement } from 'react';

import { MESSAGE_PARTS, type MessagePartProps } from './message-parts';

export const MessageRow = memo(function MessageRow(props: MessagePartProps): ReactElement[] {
  return MESSAGE_PARTS.map((Part, index) => <Part key={index} {...props} />);
});
