/** The start of a round in the demo town, and coordinates a few steps from it. */
export const DEPOT = '1 Acorn Street';
export const BESIDE_DEPOT = '41.50014, -93.89930';

/** Houses on both banks of the river, in a poor order for driving. */
export const HOUSES = [
  '90 Orchard Street',
  '14 Cedar Street',
  '71 Elm Street',
  '22 Linden Street',
  '45 Ferry Road',
  '33 Garden Street',
  '80 Birch Street',
  '12 Maple Street',
];
