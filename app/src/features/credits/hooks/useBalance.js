import { CREDIT_COSTS } from '@platespeak/rules/credits';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useKeptQuery } from '#src/shared/hooks/index.js';
import { useAccount } from '#src/shared/state/index.js';

/** `balance` is null until the server has told it once. */
export function useBalance() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { data, refetch } = useKeptQuery('balance', async () => (await api.getBalance()).balance);

  async function setBalance(balance) {
    // A slower answer that is still on its way would bring back the old figure.
    await queryClient.cancelQueries({ queryKey: ['balance'] });
    queryClient.setQueryData(['balance'], balance);
  }

  return { balance: data, setBalance, reload: refetch };
}

/** Gives a function that says whether the balance pays for an AI action, and opens the Store if not. */
export function useCreditCheck() {
  const { balance } = useBalance();
  const navigation = useNavigation();
  return (reason) => {
    const isTooLow = balance !== null && balance < CREDIT_COSTS[reason];
    if (isTooLow) navigation.navigate('Store', { isShort: true });
    return !isTooLow;
  };
}
