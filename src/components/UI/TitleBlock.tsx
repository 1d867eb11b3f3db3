import type { ReactNode } from "react";
import { Column } from "./Layout";
import { Text } from "./Text";

interface TitleBlockProps {
  title: string;
  subtitle: string | undefined;
  isLarge?: boolean;
}

export function TitleBlock({ title, subtitle, isLarge }: TitleBlockProps): ReactNode {
  return (
    <Column fill>
      <Text role="heading" variant={isLarge ? "titleLarge" : "title"}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="label" color="muted">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
