import { CALORIE_FLOOR } from '@platespeak/rules/goals';
import { plural } from '@platespeak/rules/setText';
import { workoutFor } from './plans.js';

const VOICES = {
  supportive: (answer) => `I'm glad you asked. ${answer}\n\nOne steady day at a time is enough.`,
  tough: (answer) => `Here it is. ${answer}\n\nNo excuses. Get it done.`,
  science: (answer) =>
    `Going by your data: ${answer}\n\nJudge by the trend over weeks, since single days are noisy.`,
  friendly: (answer) => `Ooh, good one! ${answer}\n\nEven asking is a little win. We've got this!`,
};

const SEE_SOMEONE =
  'Stop whatever hurts. I cannot tell you what it is, so please see a doctor or physiotherapist before you train it again.';

function newTargets({ dailyTargets }, message) {
  const change = /bulk|gain/i.test(message) ? 250 : -250;
  const calories = Math.max(CALORIE_FLOOR, dailyTargets.calories + change);
  return {
    answer: `You aim for **${dailyTargets.calories} kcal** now. Move it a little, and keep protein where it is.`,
    proposal: { kind: 'targets', targets: { ...dailyTargets, calories } },
  };
}

function nextWorkout({ profile, thisWeekSoFar }) {
  return {
    answer: `You have done **${plural(thisWeekSoFar.workouts, 'workout')}** this week. This one fits your equipment.`,
    proposal: workoutFor(profile),
  };
}

function nutrition({ dailyAverage, dailyTargets: { calories, protein } }) {
  const eaten = dailyAverage
    ? `You average **${dailyAverage}** a day.`
    : 'You have no full day of meals logged yet.';
  return { answer: `${eaten} Your targets are ${calories} kcal and ${protein} g of protein.` };
}

function progress({ records, lastWeek, bodyWeight }) {
  const lines = [
    ...records.slice(0, 3).map(({ exercise, heaviestSet }) => `**${exercise}**: ${heaviestSet}`),
    `Last week: ${plural(lastWeek.workouts, 'workout')}, ${lastWeek.volume} lifted`,
    bodyWeight?.trend && `Body weight: ${bodyWeight.trend}`,
  ];
  return { answer: `Your log shows this.\n\n- ${lines.filter(Boolean).join('\n- ')}` };
}

const TOPICS = [
  [/target|\bcut\b|bulk|lose|gain/i, newTargets],
  [/protein|calorie|\beat|food|diet|macro|carb/i, nutrition],
  [/plan|workout|routine|train (today|next)/i, nextWorkout],
  [/progress|doing|going|record|strong|lift|weight|week|squat|bench/i, progress],
];

export function replyAsTrainer({ persona, facts, message }) {
  if (/pain|hurt|injur|dizzy|ache/i.test(message)) {
    return { understood: true, text: SEE_SOMEONE, proposal: null };
  }
  const [, respond] = TOPICS.find(([words]) => words.test(message)) ?? [];
  if (!respond) return { understood: false };
  const { answer, proposal = null } = respond(facts, message);
  return { understood: true, text: VOICES[persona](answer), proposal };
}
