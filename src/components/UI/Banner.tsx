import type { ReactNode } from "react";
import type { ColorRole } from "../../constants/palettes";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { usePalette } from "../../hooks/usePalette";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface BannerProps {
  icon: IconName;
  color: ColorRole;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An outlined card for a verdict or a refusal. */
export function Banner({ icon, color, title, message, children }: BannerProps): ReactNode {
  useAnnouncement(`${title} ${message}`);
  const palette = usePalette();
  return (
    <Card role="alert" style={{ borderWidth: 1, borderColor: palette[color] }}>
      <Row gap="md">
        <Icon name={icon} size={28} color={color} />
        <Column fill>
          <Text variant="titleSmall">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
