import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastHost');
}
