import type { ReactNode } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

export function Ghost(): ReactNode {
  return (
    <>
      <Path
        d="M42 96c0-38 25-66 58-66s58 28 58 66v72c0 7-7 9-12 4l-7-7c-4-4-9-4-13 0l-6 7c-4 4-9 4-13 0l-1-1c-3-4-9-4-12 0l-1 1c-4 4-9 4-13 0l-6-7c-4-4-9-4-13 0l-7 7c-5 5-12 3-12-4z"
        fill="#F3F1FF"
      />
      <Path d="M132 41c16 12 26 31 26 55v72c0 7-7 9-12 4l-7-7c4-44 8-86-7-124z" fill="#D3CCFA" />
      <Path
        d="M44 108c-12 0-22 8-24 18 8 3 18 2 24-2zM156 104c10-6 16-16 16-26 9 8 8 32-16 44z"
        fill="#F3F1FF"
      />
      <Ellipse cx={80} cy={90} rx={8} ry={11} fill="#171433" />
      <Ellipse cx={118} cy={90} rx={8} ry={11} fill="#171433" />
      <Circle cx={83} cy={86} r={3} fill="#FFFFFF" />
      <Circle cx={121} cy={86} r={3} fill="#FFFFFF" />
      <Ellipse cx={99} cy={116} rx={7} ry={9} fill="#171433" />
      <Ellipse cx={65} cy={108} rx={8} ry={5} fill="#FFB8D9" />
      <Ellipse cx={133} cy={108} rx={8} ry={5} fill="#FFB8D9" />
    </>
  );
}
