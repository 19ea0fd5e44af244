import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { ConfirmationDialog } from '@/components/common/ConfirmationDialog';
import { SheetMenu } from '@/components/common/SheetMenu';
import { spacing } from '@/constants/theme';
import {
  OverlayContext,
  type DialogOptions,
  type MenuOptions,
  type Overlays,
  type SnackbarAction,
} from '@/hooks/use-overlays';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

interface DialogRequest {
  options: DialogOptions;
  hasCancelButton: boolean;
  resolve(isConfirmed: boolean): void;
}

interface SnackbarRequest {
  id: number;
  text: string;
  action?: SnackbarAction;
}

/** Hosts the app's one dialog, bottom sheet menu and snackbar. Dialogs queue up. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [[dialog], setDialogs] = useState<DialogRequest[]>([]);
  const [menu, setMenu] = useState<MenuOptions | null>(null);
  const [snackbar, setSnackbar] = useState<SnackbarRequest | null>(null);
  useVoiceOverAnnouncement(snackbar?.text);

  const overlays = useMemo<Overlays>(() => {
    function showDialog(options: DialogOptions, hasCancelButton: boolean): Promise<boolean> {
      Keyboard.dismiss();
      return new Promise((resolve) =>
        setDialogs((dialogs) => [...dialogs, { options, hasCancelButton, resolve }]),
      );
    }
    return {
      dialog: {
        confirm: (options) => showDialog(options, true),
        async alert(options) {
          await showDialog(options, false);
        },
      },
      showMenu(options) {
        Keyboard.dismiss();
        setMenu(options);
      },
      showSnackbar: (text, action) =>
        setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, text, action })),
    };
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setDialogs((dialogs) => dialogs.filter((request) => request !== dialog));
    dialog?.resolve(isConfirmed);
  }

  return (
    <OverlayContext value={overlays}>
      <View style={styles.content} aria-hidden={Boolean(dialog ?? menu)}>
        {children}
      </View>
      {menu && <SheetMenu {...menu} onClose={() => setMenu(null)} />}
      {dialog && (
        <ConfirmationDialog
          {...dialog.options}
          hasCancelButton={dialog.hasCancelButton}
          onClose={closeDialog}
        />
      )}
      {snackbar && (
        <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
          <Snackbar
            key={snackbar.id}
            visible
            action={snackbar.action}
            duration={snackbar.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
            onDismiss={() => setSnackbar(null)}
            wrapperStyle={styles.snackbar}
          >
            {snackbar.text}
          </Snackbar>
        </KeyboardStickyView>
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Clears the composer and pinned buttons, which stay usable while a snackbar shows.
  snackbar: { bottom: 112, paddingHorizontal: spacing.sm },
});
