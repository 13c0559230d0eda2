import { App } from '@platespeak/app/src/shell/App.jsx';
import { AlertDialog } from './AlertDialog.jsx';

export function PhoneScreen({ services }) {
  return (
    <>
      <App services={services} />
      <AlertDialog />
    </>
  );
}
