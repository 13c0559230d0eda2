import { weeklyVolume } from '@platespeak/rules/progress';
import { colors } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';
import { ChartCard } from './ChartCard.jsx';
import { Bars } from './charts.jsx';

const WEEKS = 12;

export function VolumeCard({ logbook, today, unit }) {
  const weeks = weeklyVolume(logbook, { today, weeks: WEEKS, unit });
  const [before, last, current] = weeks.slice(-3).map(({ volume }) => volume);
  const most = Math.max(...weeks.map(({ volume }) => volume));
  if (most === 0) {
    return (
      <ChartCard title="Weekly volume" takeaway="Weight times reps, week by week, appears here." />
    );
  }

  return (
    <ChartCard
      title="Weekly volume"
      takeaway={`${wholeText(current)} ${unit} so far this week`}
      change={before > 0 && { amount: Math.round((last / before - 1) * 100), unit: '% last week' }}
      summary={`Last week ${wholeText(last)} ${unit}. The best of ${WEEKS} weeks is ${wholeText(most)} ${unit}.`}
      chart={
        <Bars
          points={weeks.map(({ week, volume }) => ({ day: week, value: volume }))}
          color={colors.accent}
        />
      }
    />
  );
}
