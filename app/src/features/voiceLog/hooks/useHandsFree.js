import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCreditCheck } from '#src/features/credits/index.js';
import { useConversation } from '#src/features/speech/index.js';
import { doubtAbout, nextPlannedSet, readerContext } from '#src/features/workouts/index.js';
import { useAccount, useServices } from '#src/shared/state/index.js';
import { showError } from '#src/shared/utils/toasts.js';
import { runHandsFree } from '../services/runHandsFree.js';
import { hintsFrom } from '../utils/hearing.js';
import { useHandsFreeActions } from './useHandsFreeActions.js';

const REFUSALS = {
  denied: "Microphone access is off. You can allow it in your phone's settings.",
  recording:
    'Hands-free needs on-device speech recognition, so that gym talk never leaves your phone. This phone has none for English (US).',
};

export function useHandsFree() {
  const { microphone, appState, clock } = useServices();
  const { logbook } = useAccount().store.getState();
  const conversation = useConversation();
  const canPayFor = useCreditCheck();
  const actions = useHandsFreeActions();
  const [isOn, setIsOn] = useState(false);
  const [words, setWords] = useState('');

  const perform = useEffectEvent((action, send) => {
    if (action.kind !== 'stop') return actions[action.kind](action, send);
    setIsOn(false);
    if (action.words) conversation.say(action.words);
    return null;
  });

  useEffect(() => {
    if (!isOn) return undefined;
    const run = runHandsFree({
      listen: () =>
        conversation.listen({ isHandsFree: true, hints: hintsFrom(logbook), onWords: setWords }),
      situation: () => ({
        context: readerContext(logbook),
        nextSet: nextPlannedSet(logbook.activeWorkouts()[0]),
        doubtAbout: (sets) => doubtAbout(sets, logbook),
      }),
      perform: (action, send) => perform(action, send),
      now: clock.now,
    });
    run.ended.catch((error) => {
      showError(error);
      setIsOn(false);
    });
    const cleanups = [
      run.stop,
      appState.subscribe((isInFront) => isInFront || run.send({ kind: 'background' })),
      onlineManager.subscribe((isOnline) => isOnline || run.send({ kind: 'offline' })),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [isOn, conversation, logbook, appState, clock]);

  async function turnOn() {
    if (!canPayFor('voiceWorkout')) return;
    const refusal = REFUSALS[await microphone.prepare()];
    if (refusal) throw new Error(refusal);
    setWords('');
    setIsOn(true);
  }

  return {
    isOn,
    words,
    switchTo: (wantsOn) => (wantsOn ? turnOn().catch(showError) : setIsOn(false)),
  };
}
