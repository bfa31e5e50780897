/** An action that the rules forbid. Its message is written for the user. */
export class Refusal extends Error {}
