/** fast-check's options. `SEED` picks other cases, and `RUNS` more of them. */
export function seeded(usualRuns) {
  return { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? usualRuns) };
}
