import { ToastContext, type ShowToast } from '../ToastHost';
import { useProvided } from './useProvided';

export function useToast(): ShowToast {
  return useProvided(ToastContext);
}
