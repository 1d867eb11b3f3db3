import type { ReactNode } from "react";
import type { Subject } from "../domain/schema";
import { ColorDot } from "./UI/ColorDot";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";

interface SubjectTitleProps {
  subject: Pick<Subject, "name" | "color">;
  /** Muted text after the name, such as the code. */
  suffix?: string;
  fill?: boolean;
}

export function SubjectTitle({ subject, suffix, fill }: SubjectTitleProps): ReactNode {
  return (
    <Row fill={fill}>
      <ColorDot color={subject.color} />
      <Text variant="bodyStrong" fill>
        {subject.name}
        {suffix ? <Text variant="caption" color="muted">{`  ${suffix}`}</Text> : null}
      </Text>
    </Row>
  );
}
