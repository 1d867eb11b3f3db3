/** Inclusive lower bound of each persona, as an overall percentage. */
export const PERSONA_BOUNDS = {
  ghost: 0,
  rebel: 50,
  strategist: 65,
  scholar: 80,
  legend: 92,
} as const;

export type Persona = keyof typeof PERSONA_BOUNDS;
