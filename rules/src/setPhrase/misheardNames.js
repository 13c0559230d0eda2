import { distance } from 'fastest-levenshtein';
import { EXERCISE_WORDS, exerciseWithWords } from '../exercises.js';
import { nameWords } from '../exercises/nameWords.js';

function soundsAlike(heard, word) {
  const allowed = heard.length >= 4 && heard[0] === word[0] ? 2 : 1;
  return heard.length >= 3 && distance(heard, word) <= allowed;
}

/** "Face pools" is the face pull: the one listed exercise that a change to the strange word gives. */
export function exerciseMisheardAs(words, strangeWord) {
  const candidates = [...EXERCISE_WORDS]
    .filter((word) => soundsAlike(strangeWord, word) && !words.includes(word))
    .map((word) => exerciseWithWords(words.with(words.indexOf(strangeWord), word)));
  const [found, ...others] = new Set(candidates.filter(Boolean));
  return others.length === 0 ? found : null;
}

/** "Fump squat", from someone who does front squats, is more likely misheard than new. */
export function ownExerciseLike(ownExercises, words, strangeWord) {
  const matches = (word, index) =>
    words[index] === strangeWord ? word[0] === strangeWord[0] : word === words[index];
  return ownExercises.find(
    (name) => nameWords(name).length === words.length && nameWords(name).every(matches),
  );
}
