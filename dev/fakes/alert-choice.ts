import { Alert } from 'react-native';

import type { RequestChoice } from './choice';

/** Android shows at most three options. */
export const requestChoiceInAlert: RequestChoice = (title, message, options) =>
  new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      options.map((option) => ({ text: option, onPress: () => resolve(option) })),
    ),
  );
