import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FileScreen } from '@/components/files/FileScreen';

export default function FileRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FileScreen fileId={id} />;
}
