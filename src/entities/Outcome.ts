export type Outcome = 'correct' | 'wrong';
