import { CREDIT_COSTS } from '@platespeak/rules/credits';
import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { Button, Choice, Figure, Notice, Sheet } from '#src/shared/components/index.js';
import { NEEDS_CONNECTION } from '#src/shared/copy/labels.js';
import { useIsOnline } from '#src/shared/hooks/index.js';
import { layout, text } from '#src/shared/theme/index.js';
import { useBalance } from '../hooks/useBalance.js';
import { useShop } from '../hooks/useShop.js';

const COSTS = `A spoken set, a spoken meal or a coach message costs ${CREDIT_COSTS.coach} credit, and a board scan ${CREDIT_COSTS.photoScan}. Logging by hand is always free.`;

export function StoreSheet({ route }) {
  const { balance } = useBalance();
  const isOnline = useIsOnline();
  const shop = useShop();
  const [chosenId, setChosenId] = useState(null);
  const chosen = shop.packs.find(({ id }) => id === chosenId) ?? shop.packs[0];

  const footer = (
    <>
      <Button
        compact
        variant="quiet"
        label="Restore purchases"
        disabled={!isOnline || shop.isBusy}
        onPress={shop.restore}
      />
      <Button
        label={chosen ? `Buy ${chosen.credits} credits` : 'Buy credits'}
        busy={shop.isBusy}
        disabled={!isOnline || !chosen}
        onPress={() => shop.buy(chosen.id)}
      />
    </>
  );

  return (
    <Sheet title="Store" footer={footer}>
      <View accessible style={layout.stack}>
        <Figure size={40} value={balance ?? '–'} unit="credits left" />
        <Text style={text.detail}>{COSTS}</Text>
      </View>
      {route.params?.isShort && !shop.outcome && (
        <Notice tone="warning" message="You need more credits for that." />
      )}
      {!isOnline && <Notice tone="offline" title={NEEDS_CONNECTION} />}
      {shop.outcome && <Notice message={shop.outcome} />}
      {shop.error && <Notice tone="error" message={shop.error.message} />}
      <View role="radiogroup" aria-label="Credit packs" style={layout.stack}>
        {shop.packs.map((pack) => (
          <Choice
            key={pack.id}
            icon={Coins}
            title={`${pack.credits} credits`}
            detail={pack.price}
            isChosen={pack === chosen}
            onPress={() => setChosenId(pack.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
