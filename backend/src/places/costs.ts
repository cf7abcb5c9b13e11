/** What each liberty taken in reading an address costs. The cheapest reading wins. */
export const COST = {
  /** "St" for "Street", or "ue" for "ü": enough to order two results, not to choose between them. */
  spelling: 0.0001,
  /** Words in another order, one number of a shared building, or a district's name. */
  variant: 0.25,
  /** The name without its "Street" or "West". */
  partialName: 0.5,
  unfinishedName: 0.75,
  /** A neighbouring number or letter taken for a flat. */
  unit: 0.25,
  /** Per wrong letter. */
  typo: 1,
  strayWords: 0.25,
  /** A reading that someone should look at before a parcel follows it. */
  doubt: 1.5,
  missingHouse: 3,
  wrongTown: 3.5,
};
