import { PERSONA_BOUNDS, type Persona } from "../../constants/personaBounds";
import { isOnTarget, type Tally } from "../attendance/tally";

/** From the lowest to the highest. */
export const PERSONAS = Object.keys(PERSONA_BOUNDS) as Persona[];

export interface NextPersona {
  persona: Persona;
  /** How many of the missed periods would have had to be attended. */
  periodCount: number;
}

/** Decided on the exact fraction: 80/87 is 91.95%, and a Scholar. Null with nothing held. */
export function getPersona(tally: Tally): Persona | null {
  if (tally.held === 0) return null;
  return PERSONAS.findLast((persona) => isOnTarget(tally, PERSONA_BOUNDS[persona])) ?? null;
}

export function getNextPersona(tally: Tally): NextPersona | null {
  const persona = PERSONAS.find((candidate) => !isOnTarget(tally, PERSONA_BOUNDS[candidate]));
  if (!persona) return null;
  return {
    persona,
    periodCount: Math.ceil((PERSONA_BOUNDS[persona] * tally.held) / 100) - tally.attended,
  };
}
