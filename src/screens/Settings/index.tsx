import type { ReactNode } from "react";
import { ProfilePhoto } from "../../components/ProfilePhoto";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Card } from "../../components/UI/Card";
import { IconTile } from "../../components/UI/IconTile";
import { InlineMessage } from "../../components/UI/InlineMessage";
import { ListRow } from "../../components/UI/ListRow";
import { ToggleRow } from "../../components/UI/ToggleRow";
import { WrappedBanner } from "../../components/WrappedBanner";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useActions, useAppData } from "../../hooks/useStore";
import { createSettingsActions } from "../../state/actions/settings";
import { formatDateRange } from "../../utils/dateText";
import { formatCount } from "../../utils/plurals";
import { BatchRow } from "./components/BatchRow";
import { LinkRow } from "./components/LinkRow";
import { ReminderRows } from "./components/ReminderRows";
import { SettingsGroup } from "./components/SettingsGroup";

export function Settings(): ReactNode {
  const navigation = useAppNavigation();
  const { profile, semester, archive } = useAppData();
  const { selectTheme } = useActions(createSettingsActions);
  const semesterDates = formatDateRange(semester.startDate, semester.endDate);

  return (
    <Screen isTab header={<ScreenHeader title="Settings" />}>
      <Card isList>
        <ListRow
          title={profile.name}
          detail={`${semesterDates} · danger line ${profile.defaultTarget}%`}
          leading={<ProfilePhoto name={profile.name} photoUri={profile.photoUri} size={56} />}
          onPress={() => navigation.navigate("Profile")}
        />
      </Card>
      <WrappedBanner />

      <SettingsGroup title="Preferences">
        <ToggleRow
          title="Dark neon"
          detail="Theme"
          leading={<IconTile icon="moon" color="secondary" />}
          isOn={profile.theme === "dark"}
          onChange={(isDark) => selectTheme(isDark ? "dark" : "light")}
        />
        <ReminderRows />
      </SettingsGroup>

      <SettingsGroup title="Share & backup">
        <LinkRow
          route="ShareTimetable"
          icon="qr-code"
          color="primary"
          title="Share timetable"
          detail="QR or text code"
        />
        <LinkRow
          route="ImportTimetable"
          icon="scan"
          color="primary"
          title="Import timetable"
          detail="Scan, paste or choose a picture"
        />
        <LinkRow
          route="Backup"
          icon="save"
          color="success"
          title="Back up"
          detail="Everything in one code"
        />
        <LinkRow
          route="Restore"
          icon="refresh"
          color="success"
          title="Restore backup"
          detail="Replaces what is on this phone"
        />
        <LinkRow
          route="Report"
          icon="document-text"
          color="warning"
          title="Share report"
          detail="As plain text"
        />
      </SettingsGroup>

      <SettingsGroup title="Semester">
        <LinkRow
          route="Profile"
          icon="calendar"
          color="primary"
          title="Dates and default target"
          detail={`${semesterDates} · ${profile.defaultTarget}%`}
        />
        <BatchRow />
        <LinkRow
          route="NewSemester"
          icon="school"
          color="secondary"
          title="Start new semester"
          detail="Puts this one away whole"
        />
        <LinkRow
          route="PastSemesters"
          icon="archive"
          color="secondary"
          title="Past semesters"
          detail={archive.length === 0 ? "None yet" : formatCount(archive.length, "semester")}
        />
      </SettingsGroup>

      <InlineMessage
        isCentered
        icon="lock-closed-outline"
        text="No account. Everything stays on this phone."
      />
    </Screen>
  );
}
