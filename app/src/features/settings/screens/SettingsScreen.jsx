import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { useBalance } from '#src/features/credits/index.js';
import { HealthSyncSetting } from '#src/features/health/index.js';
import { PersonaChoices } from '#src/features/profile/index.js';
import {
  BackHeader,
  Button,
  ListRow,
  Screen,
  Section,
  Segments,
} from '#src/shared/components/index.js';
import { UNIT_LABELS } from '#src/shared/copy/labels.js';
import { useSave } from '#src/shared/hooks/index.js';
import { useAccount, useProfile } from '#src/shared/state/index.js';
import { layout } from '#src/shared/theme/index.js';
import { useAccountExits } from '../hooks/useAccountExits.js';

const REPLY_LENGTHS = { full: 'Full', brief: 'Brief', off: 'Off' };

export function SettingsScreen({ navigation }) {
  const { user } = useAccount();
  const profile = useProfile();
  const { balance } = useBalance();
  const { save } = useSave();
  const exits = useAccountExits();

  const setting = (name) => ({
    value: profile[name],
    onChange: (value) => save((logbook) => [{ ...logbook.profile(), [name]: value }]),
  });
  const opens = (route) => () => navigation.navigate(route);

  return (
    <Screen header={<BackHeader title="Settings" detail={user.email} />}>
      <View style={layout.stack}>
        <ListRow icon={Target} title="Goals" onPress={opens('Goals')} />
        <ListRow
          icon={Coins}
          title="Buy credits"
          detail={balance !== null && `${balance} left`}
          onPress={opens('Store')}
        />
        <HealthSyncSetting />
      </View>
      <Section title="Units">
        <Segments label="Units" options={UNIT_LABELS} {...setting('weightUnit')} />
      </Section>
      <Section title="Trainer" detail="For future replies">
        <PersonaChoices {...setting('persona')} />
      </Section>
      <Section title="Spoken replies">
        <Segments label="Spoken replies" options={REPLY_LENGTHS} {...setting('spokenReplies')} />
      </Section>
      <Section title="Your data">
        <ListRow
          icon={Download}
          title="Import history"
          detail="From Strong, Hevy, FitNotes or Platespeak"
          onPress={opens('Import')}
        />
        <ListRow icon={Upload} title="Export data" onPress={opens('Export')} />
      </Section>
      <Section title="Account">
        <Button variant="secondary" icon={LogOut} label="Sign out" onPress={exits.signOut} />
        <Button
          variant="danger"
          icon={Trash}
          label="Delete account"
          onPress={exits.deleteAccount}
        />
      </Section>
    </Screen>
  );
}
