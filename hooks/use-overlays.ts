import { createContext, useContext } from 'react';

import type { IconName } from '@/components/common/Icon';

export interface DialogOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel?: string;
  isDestructive?: boolean;
}

export interface MenuOption {
  label: string;
  icon: IconName;
  tint?: string;
  /** Set on every option of a single-choice menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onSelect(): void;
}

export interface MenuOptions {
  title: string;
  options: MenuOption[];
}

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

export interface Overlays {
  dialog: {
    /** Resolves to true if the user confirms, and to false on any dismissal. */
    confirm(options: DialogOptions): Promise<boolean>;
    alert(options: DialogOptions): Promise<void>;
  };
  showMenu(options: MenuOptions): void;
  showSnackbar(text: string, action?: SnackbarAction): void;
}

export const OverlayContext = createContext<Overlays | null>(null);

function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) throw new Error('useOverlays was called outside OverlayContext');
  return overlays;
}

export function useDialog(): Overlays['dialog'] {
  return useOverlays().dialog;
}

export function useMenu(): Overlays['showMenu'] {
  return useOverlays().showMenu;
}

export function useSnackbar(): Overlays['showSnackbar'] {
  return useOverlays().showSnackbar;
}
