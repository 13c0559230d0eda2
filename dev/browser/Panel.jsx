import { clock } from '@platespeak/app/src/device/clock.js';
import { localDayOf } from '@platespeak/rules/days';
import { widgetContent } from '@platespeak/rules/widget';
import { useEffect, useState, useSyncExternalStore } from 'react';

const SETTINGS = [
  ['microphone', 'Microphone', ['onDevice', 'denied']],
  ['camera', 'Camera', ['granted', 'denied']],
  ['health', 'Health store', ['granted', 'denied', 'unavailable', 'failing']],
  ['purchase', 'Next purchase', ['approve', 'cancel', 'fail']],
];

// Longer than a tap, as speech would be.
const SPEAKS_AFTER_MS = 400;

function Voice({ microphone }) {
  const open = useSyncExternalStore(microphone.open.subscribe, microphone.open.get);
  const [words, setWords] = useState('squat 3 sets of 5 at 100 kilos');

  useEffect(() => {
    const timer = open && !open.isHandsFree && setTimeout(() => open.hear(words), SPEAKS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [open, words]);

  return (
    <>
      <label style={styles.column}>
        What the microphone hears while you hold it
        <textarea rows={3} value={words} onChange={(event) => setWords(event.target.value)} />
      </label>
      <button disabled={!open?.isHandsFree} onClick={() => open.hear(words)}>
        Say it hands-free
      </button>
    </>
  );
}

export function Panel({ phone }) {
  const { microphone, network, links } = phone.services;
  const seen = useSyncExternalStore(phone.seen.subscribe, phone.seen.get);
  const widget = widgetContent(seen.widget, localDayOf(clock.now(), clock.timeZone()));

  return (
    <aside style={styles.panel}>
      <h2>Stand-ins for the phone</h2>
      <Voice microphone={microphone} />
      <label style={styles.row}>
        Offline <input type="checkbox" onChange={(event) => network.set(!event.target.checked)} />
      </label>
      {SETTINGS.map(([name, label, options]) => (
        <label key={name} style={styles.row}>
          {label}
          <select
            onChange={(event) => Object.assign(phone.settings, { [name]: event.target.value })}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <div style={styles.row}>
        Widget: {widget.streak} day streak, {widget.kcal}
        <button onClick={() => links.set(widget.link)}>Log</button>
      </div>
      <div>Workouts in the health store: {Object.keys(seen.healthStore).length}</div>
      <div>Last said aloud: {seen.spoken.slice(-2).join(' ') || 'nothing yet'}</div>
      <div>Sign-in codes are printed in the terminal.</div>
    </aside>
  );
}

const styles = {
  panel: { display: 'flex', flexDirection: 'column', gap: 16, width: 300 },
  column: { display: 'flex', flexDirection: 'column', gap: 4 },
  row: { display: 'flex', alignItems: 'center', justifyContent: 'space-between' },
};
