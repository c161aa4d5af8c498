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

/** Returns a function that asks in a sheet. Call it only while no other sheet is open: iOS shows one at a time. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
