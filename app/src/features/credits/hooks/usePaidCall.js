import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '#src/shared/state/index.js';
import { useBalance, useCreditCheck } from './useBalance.js';

// After these the server may have charged, so a retry must carry the same request id.
const UNSETTLED = ['timeout', 'unreachable', 'in_flight', 'unavailable', 'server_error'];

const OUT_OF_CREDITS = {
  code: 'out_of_credits',
  message: 'You do not have enough credits for that.',
};

/**
 * Gives `call(content, context)`, which resolves to `{ answer }` or `{ error }`.
 * `content` is what the user gave: the same content again counts as a retry.
 */
export function usePaidCall(reason, send) {
  const { newId } = useServices();
  const navigation = useNavigation();
  const { setBalance, reload } = useBalance();
  const canPayFor = useCreditCheck();
  const unsettledIds = useRef(new Map());

  return async function call(content, context) {
    const key = JSON.stringify(content);
    const isRetry = unsettledIds.current.has(key);
    if (!isRetry && !canPayFor(reason)) return { error: OUT_OF_CREDITS };
    if (!isRetry) unsettledIds.current.set(key, newId());

    try {
      const answer = await send({
        requestId: unsettledIds.current.get(key),
        ...content,
        ...context,
      });
      unsettledIds.current.delete(key);
      await setBalance(answer.balance);
      return { answer };
    } catch (error) {
      if (!UNSETTLED.includes(error.code)) unsettledIds.current.delete(key);
      if (error.code === OUT_OF_CREDITS.code) navigation.navigate('Store', { isShort: true });
      reload();
      return { error };
    }
  };
}
