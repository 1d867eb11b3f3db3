import type { ReactNode } from "react";
import Svg from "react-native-svg";
import type { Persona } from "../../constants/personaBounds";
import { Ghost } from "./Ghost";
import { Legend } from "./Legend";
import { Rebel } from "./Rebel";
import { Scholar } from "./Scholar";
import { Strategist } from "./Strategist";

const DRAWINGS = {
  ghost: Ghost,
  rebel: Rebel,
  strategist: Strategist,
  scholar: Scholar,
  legend: Legend,
};

export function Character({ persona, size }: { persona: Persona; size: number }): ReactNode {
  const Drawing = DRAWINGS[persona];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Drawing />
    </Svg>
  );
}
