import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastProps } from '@/components/ui/Toast';
import { useRequiredContext } from '@/hooks/useRequiredContext';

const TOAST_DURATION_MS = { success: 2500, error: 5000 };

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
