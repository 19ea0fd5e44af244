import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useBackHandler } from '@/hooks/use-back-handler';

import { Button } from './Button';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** A bottom sheet that is open while mounted. For a list of options, call `useMenu` instead. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  useBackHandler(true, onClose);

  return (
    <Portal>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        topInset={insets.top + spacing.xl}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outlineVariant }]}
      >
        <BottomSheetScrollView>
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            {children}
            <Button variant="neutral" label={t('actions.cancel')} onPress={onClose} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: 40, height: 4 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700', margin: spacing.xs },
});
