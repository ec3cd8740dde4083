import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../contexts/RuntimeContext';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 2500;

/** Announces each toast and hides it after its reading time. It outlives the screens that show it. */
export function ToastTimer() {
  const { store, hideToast } = useRuntime().overlays;
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingTimeMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(hideToast, readingTimeMs + (toast.action ? ACTION_DURATION_MS : 0));
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return null;
}
