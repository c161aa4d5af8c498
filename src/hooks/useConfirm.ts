import {createContext, useContext} from 'react';

export interface ConfirmOptions {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True unless set. */
  isDestructive?: boolean;
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(async () => false);

/**
 * Returns a function that asks in a sheet. iOS shows one sheet at a time, so call it only while no
 * other is open, or from a row of a ListSheet.
 */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
