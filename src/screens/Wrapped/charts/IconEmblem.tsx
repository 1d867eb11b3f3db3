import type { ReactNode } from "react";
import { Icon, type IconName } from "../../../components/UI/Icon";
import { useCanvas } from "../canvas/context";
import { Emblem } from "../canvas/Emblem";

interface IconEmblemProps {
  icon: IconName;
  width: number;
  height: number;
}

/** The picture of a page that has no data to chart. */
export function IconEmblem({ icon, width, height }: IconEmblemProps): ReactNode {
  const { accent } = useCanvas();
  const size = Math.min(height, 0.7 * width);
  return (
    <Emblem size={size}>
      <Icon name={icon} size={size / 2} hexColor={accent} />
    </Emblem>
  );
}
