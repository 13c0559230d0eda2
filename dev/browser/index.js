import './phoneGaps.js';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createBrowserPhone } from './browserPhone.js';
import { PhoneScreen } from './PhoneScreen.jsx';
import { Preview } from './Preview.jsx';

// The page is the panel. The app runs in a frame inside it, so that its window is a phone's size.
if (window.parent === window) {
  registerRootComponent(Preview);
} else {
  const phone = createBrowserPhone();
  window.parent.dispatchEvent(new CustomEvent('phone', { detail: phone }));
  registerRootComponent(() => createElement(PhoneScreen, { services: phone.services }));
}
