/** Votes by choice. */
export type Tally = Map<string, number>;

export function vote(tally: Tally, choice: string, votes = 1) {
  tally.set(choice, (tally.get(choice) ?? 0) + votes);
}

/** The choices, with the winner first. */
export const byVotes = (tally: Tally) =>
  [...tally].sort((a, b) => b[1] - a[1]).map(([choice]) => choice);
