import { useEffect, useEffectEvent } from 'react';

import type { Favorite } from '@/domain/favorites';
import type { PatternSettings } from '@/domain/simulation';
import { useStores } from '@/state/stores-context';

/** When the sheet closes on a changed favorite, shows a toast that undoes every change made in it. */
export function useSettingsUndo(
  isSheetOpen: boolean,
  settings: PatternSettings,
  favorite: Favorite | undefined,
): void {
  const { currentPattern, toasts } = useStores();
  const getSettings = useEffectEvent(() => settings);
  const offerUndo = useEffectEvent((originalSettings: PatternSettings) => {
    if (!favorite || settings === originalSettings) return;
    toasts.showToast({
      message: `Saved to “${favorite.name}”`,
      action: {
        label: 'Undo',
        onPress: () => currentPattern.restoreFavoriteSettings(favorite.id, originalSettings),
      },
    });
  });

  useEffect(() => {
    if (!isSheetOpen) return undefined;
    const originalSettings = getSettings();
    return () => offerUndo(originalSettings);
  }, [isSheetOpen]);
}
