import type { ReactNode } from "react";
import { Circle, Ellipse, Path, Rect } from "react-native-svg";

export function Scholar(): ReactNode {
  return (
    <>
      <Ellipse cx={100} cy={120} rx={62} ry={64} fill="#B49BFF" />
      <Path
        d="M40 108c-16 16-14 46 12 60 6-20 2-44-12-60zM160 108c16 16 14 46-12 60-6-20-2-44 12-60z"
        fill="#8467E8"
      />
      <Ellipse cx={100} cy={156} rx={36} ry={27} fill="#F3F1FF" />
      <Path
        d="M82 152q6 6 12 0M106 152q6 6 12 0M94 165q6 6 12 0"
        stroke="#B49BFF"
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={74} cy={104} r={22} fill="#FFFFFF" stroke="#171433" strokeWidth={5} />
      <Circle cx={126} cy={104} r={22} fill="#FFFFFF" stroke="#171433" strokeWidth={5} />
      <Path d="M95 102h10" stroke="#171433" strokeWidth={5} />
      <Circle cx={77} cy={105} r={9} fill="#171433" />
      <Circle cx={123} cy={105} r={9} fill="#171433" />
      <Circle cx={80} cy={101} r={3} fill="#FFFFFF" />
      <Circle cx={126} cy={101} r={3} fill="#FFFFFF" />
      <Path
        d="M92 122h16l-8 14z"
        fill="#FFB03D"
        stroke="#FFB03D"
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M64 52h72v20c-24-8-48-8-72 0z" fill="#2B2757" />
      <Path
        d="M100 18l72 24-72 22-72-22z"
        fill="#171433"
        stroke="#171433"
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M100 41l58 7v24"
        stroke="#FFD95E"
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Rect x={153} y={68} width={10} height={16} rx={4} fill="#FFD95E" />
      <Path
        d="M80 182v7M87 183v7M113 183v7M120 182v7"
        stroke="#FFB03D"
        strokeWidth={6}
        strokeLinecap="round"
      />
    </>
  );
}
