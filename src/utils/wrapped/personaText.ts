import type { Persona } from "../../constants/personaBounds";

export const PERSONA_TEXTS: Record<Persona, { name: string; tagline: string }> = {
  ghost: { name: "Ghost", tagline: "Often enrolled. Rarely sighted." },
  rebel: { name: "Rebel", tagline: "The timetable was a suggestion." },
  strategist: { name: "Strategist", tagline: "Every skip was calculated." },
  scholar: { name: "Scholar", tagline: "The front row knows your name." },
  legend: { name: "Legend", tagline: "The register could run on you." },
};
