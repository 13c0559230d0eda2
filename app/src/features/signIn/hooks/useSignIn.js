import { fields } from '@platespeak/rules/fields';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '#src/shared/state/index.js';
import { showMessage } from '#src/shared/utils/toasts.js';

function checked(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw new Error(error.issues[0].message);
  return data;
}

export function useSignIn(onSignedIn) {
  const { backend, platformSignIn } = useServices();
  const [sentTo, setSentTo] = useState(null);
  const step = useMutation({ mutationFn: (action) => action() });

  const platform = useQuery({
    queryKey: ['platformSignIn'],
    queryFn: async () =>
      (await platformSignIn.isAvailable()) &&
      (await backend.listProviders()).providers.includes(platformSignIn.provider),
  });

  async function sendCode(typedEmail) {
    const email = checked(fields.email, typedEmail);
    await backend.requestCode(email);
    if (sentTo) showMessage('A new code is on its way');
    setSentTo(email);
  }

  async function verify(typedCode) {
    await onSignedIn(await backend.verifyCode(sentTo, checked(fields.signInCode, typedCode)));
  }

  async function signInWithPlatform() {
    const credential = await platformSignIn.signIn();
    if (credential) await onSignedIn(await backend.signInWithPlatform(credential));
  }

  function changeAddress() {
    step.reset();
    setSentTo(null);
  }

  return {
    sentTo,
    isBusy: step.isPending,
    problem: step.error?.message,
    PlatformButton: platform.data ? platformSignIn.Button : null,
    sendCode: (email) => step.mutate(() => sendCode(email)),
    verify: (code) => step.mutate(() => verify(code)),
    signInWithPlatform: () => step.mutate(signInWithPlatform),
    changeAddress,
  };
}
