import type { ReactNode } from "react";
import { useAppNavigation } from "../hooks/useAppNavigation";
import { formatUnmarkedWarning } from "../utils/attendanceText";
import { Button } from "./UI/Button";
import { InlineMessage } from "./UI/InlineMessage";
import { Column, Row } from "./UI/Layout";

export function UnmarkedWarning({ count }: { count: number }): ReactNode {
  const navigation = useAppNavigation();
  if (count === 0) return null;
  return (
    <Row>
      <Column fill>
        <InlineMessage tone="warning" text={formatUnmarkedWarning(count)} />
      </Column>
      <Button
        variant="link"
        label="Catch up"
        onPress={() => navigation.navigate("CatchUp", { scope: "all" })}
      />
    </Row>
  );
}
