import { dailyTargets } from '@platespeak/rules/goals';
import { NUTRIENT_OF, recentNutrition } from '@platespeak/rules/progress';
import { plural } from '@platespeak/rules/setText';
import { colors } from '#src/shared/theme/index.js';
import { wholeText } from '#src/shared/utils/format.js';
import { ChartCard } from './ChartCard.jsx';
import { Bars } from './charts.jsx';

const DAYS = 21;
const NUTRIENTS = [
  { kind: 'calories', title: 'Calories', unit: 'kcal' },
  { kind: 'protein', title: 'Protein', unit: 'g' },
];

export function NutrientCards({ logbook, today }) {
  const { days, loggedDays, average } = recentNutrition(logbook, { today, dayCount: DAYS });
  const targets = dailyTargets(logbook.goals());
  if (!average) {
    return (
      <ChartCard
        title="Calories and protein"
        takeaway="Each finished day of meals appears here, against your goals."
      />
    );
  }

  return NUTRIENTS.map(({ kind, title, unit }) => {
    const [field, goal] = [NUTRIENT_OF[kind], targets[kind]];
    const takeaway = `Average ${wholeText(average[field])} ${unit} · goal ${wholeText(goal)}`;
    return (
      <ChartCard
        key={kind}
        title={title}
        takeaway={takeaway}
        change={
          goal > 0 && { amount: Math.round((average[field] / goal - 1) * 100), unit: '% vs goal' }
        }
        summary={`${takeaway}, over ${plural(loggedDays, 'logged day')}.`}
        chart={
          <Bars
            points={days.map(({ day, totals }) => ({ day, value: totals?.[field] ?? 0 }))}
            color={colors[kind]}
            goal={goal}
          />
        }
      />
    );
  });
}
