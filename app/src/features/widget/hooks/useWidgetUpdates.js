import { widgetSnapshot } from '@platespeak/rules/widget';
import { useEffect } from 'react';
import { useServices, useStoreState, useToday } from '#src/shared/state/index.js';
import { showError } from '#src/shared/utils/toasts.js';

export function useWidgetUpdates() {
  const { widget } = useServices();
  const { logbook, hasFullHistory } = useStoreState();
  const { day, kcal, streak, streakTomorrow } = widgetSnapshot(logbook, useToday());

  useEffect(() => {
    // Part of history would give too short a streak.
    if (hasFullHistory) widget.show({ day, kcal, streak, streakTomorrow }).catch(showError);
  }, [widget, hasFullHistory, day, kcal, streak, streakTomorrow]);
}
