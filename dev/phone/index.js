import { createBackend } from '@platespeak/app/src/api/backend.js';
import { deviceServices } from '@platespeak/app/src/device/services.js';
import { askToChoose } from '@platespeak/app/src/shared/utils/dialogs.js';
import { App } from '@platespeak/app/src/shell/App.jsx';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { createFakeBilling, signAt } from '../standIns/fakeBilling.js';

// The dev server runs on the computer that serves this bundle.
const [computer] = Constants.expoConfig.hostUri.split(':');
const serverUrl = `http://${computer}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;

const askForOutcome = () =>
  askToChoose({
    title: 'Test purchase',
    message: 'No money changes hands.',
    choices: [
      { text: 'Fail', value: 'fail' },
      { text: 'Approve', value: 'approve' },
    ],
  });

const services = {
  ...deviceServices,
  backend: createBackend({ baseUrl: serverUrl, fetch }),
  billing: createFakeBilling({
    nextOutcome: askForOutcome,
    sign: signAt(serverUrl),
    newId: deviceServices.newId,
  }),
};

registerRootComponent(() => createElement(App, { services }));
