import { createStore, type StoreApi } from 'zustand';

export interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'tinted' | 'destructive';
}

export interface Dialog<Value extends string = string> {
  title: string;
  message: string;
  /** A cancel button always follows these. */
  actions: DialogAction<Value>[];
  cancelLabel?: string;
}

export interface Confirmation extends Omit<Dialog, 'actions'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface DialogState {
  dialog: Dialog | null;
  /** Resolves with the chosen action's value, or with null if the user cancels. */
  showDialog<const Value extends string>(dialog: Dialog<Value>): Promise<Value | null>;
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  closeDialog(value: string | null): void;
}

export function createDialogStore(): StoreApi<DialogState> {
  let resolveDialog: ((value: string | null) => void) | null = null;
  return createStore<DialogState>((set, get) => ({
    dialog: null,

    showDialog(dialog) {
      resolveDialog?.(null);
      set({ dialog });
      return new Promise((resolve) => {
        resolveDialog = (value) =>
          resolve(dialog.actions.find((action) => action.value === value)?.value ?? null);
      });
    },

    async confirmAction({ confirmLabel, isDestructive, ...dialog }) {
      const variant = isDestructive ? 'destructive' : 'primary';
      const value = await get().showDialog({
        ...dialog,
        actions: [{ value: 'confirm', label: confirmLabel, variant }],
      });
      return value === 'confirm';
    },

    closeDialog(value) {
      set({ dialog: null });
      resolveDialog?.(value);
    },
  }));
}
