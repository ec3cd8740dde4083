import { useEffect, useState } from 'react';

import { useRuntime } from '../contexts/RuntimeContext';

const SEEN_SETTINGS = { gestures: 'hasSeenGestureHint', faces: 'hasSeenFaceHint' } as const;

export type EditorHintName = keyof typeof SEEN_SETTINGS;

/** Each hint is shown once per install, until it is dismissed or the Editor closes. */
export function useEditorHints() {
  const { settings } = useRuntime();
  const isUnseen = (name: EditorHintName) => !settings.store.getState()[SEEN_SETTINGS[name]];
  const [hintName, setHintName] = useState<EditorHintName | null>(() =>
    isUnseen('gestures') ? 'gestures' : null,
  );

  useEffect(() => {
    // If this cannot be stored, the hint is merely shown again after the next launch.
    if (hintName)
      settings.updateSettings({ [SEEN_SETTINGS[hintName]]: true }).catch(() => undefined);
  }, [hintName, settings]);

  return {
    hintName,
    showHint(name: EditorHintName) {
      if (isUnseen(name)) setHintName(name);
    },
    dismissHint: () => setHintName(null),
  };
}
