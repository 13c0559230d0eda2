import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createBackend } from './src/api/backend.js';
import { deviceServices } from './src/device/services.js';
import { App } from './src/shell/App.jsx';

const backend = createBackend({ baseUrl: process.env.EXPO_PUBLIC_BACKEND_URL, fetch });
const services = { ...deviceServices, backend };

registerRootComponent(() => createElement(App, { services }));
