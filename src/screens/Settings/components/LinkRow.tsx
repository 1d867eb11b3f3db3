import type { ReactNode } from "react";
import type { IconName } from "../../../components/UI/Icon";
import { IconTile } from "../../../components/UI/IconTile";
import { ListRow } from "../../../components/UI/ListRow";
import type { ColorRole } from "../../../constants/palettes";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

interface LinkRowProps {
  route:
    | "Profile"
    | "ShareTimetable"
    | "ImportTimetable"
    | "Backup"
    | "Restore"
    | "Report"
    | "NewSemester"
    | "PastSemesters";
  icon: IconName;
  color: ColorRole;
  title: string;
  detail: string;
}

export function LinkRow({ route, icon, color, title, detail }: LinkRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      detail={detail}
      leading={<IconTile icon={icon} color={color} />}
      onPress={() => navigation.navigate(route)}
    />
  );
}
