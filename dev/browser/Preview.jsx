import { useEffect, useState } from 'react';
import { Panel } from './Panel.jsx';

const query = new URLSearchParams(location.search);
const size = {
  width: Number(query.get('width') ?? 390),
  height: Number(query.get('height') ?? 800),
};

export function Preview() {
  const [phone, setPhone] = useState(null);

  useEffect(() => {
    const connect = (event) => setPhone(event.detail);
    window.addEventListener('phone', connect);
    return () => window.removeEventListener('phone', connect);
  }, []);

  return (
    <main style={styles.page}>
      <iframe title="Phone" src={location.pathname} style={{ ...styles.frame, ...size }} />
      {phone && <Panel phone={phone} />}
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    overflow: 'auto',
    background: '#202228',
    color: '#F5F5F7',
    colorScheme: 'dark',
    font: '14px system-ui, sans-serif',
  },
  frame: { border: 0, maxHeight: 'calc(100vh - 32px)' },
};
