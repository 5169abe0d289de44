import { ToastContext } from '../ToastHost';
import type { ShowToast } from '../ToastHost';
import { useProvided } from './useProvided';

export function useToast(): ShowToast {
  return useProvided(ToastContext);
}
