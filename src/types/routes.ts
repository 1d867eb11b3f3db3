import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Today: undefined;
  Subjects: undefined;
  Calendar: undefined;
  Plan: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  DataRecovery: undefined;
  Welcome: undefined;
  /** `hasDates`: an imported code already supplied the semester's dates. */
  Setup: { hasDates: boolean } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Profile: undefined;
  SubjectEditor: { subjectId: string } | undefined;
  Subject: { subjectId: string };
  Timetable: undefined;
  ShareTimetable: undefined;
  ImportTimetable: undefined;
  PortalNumbers: { subjectIds: string[]; followsImport?: boolean };
  /** "new" is what has ended since the last catch-up; "all" includes skipped classes. */
  CatchUp: { scope: "new" | "all" };
  Activity: undefined;
  /** Without `archiveId`, the current semester. */
  Wrapped: { archiveId: string } | undefined;
  Report: { archiveId: string } | undefined;
  Backup: undefined;
  Restore: undefined;
  NewSemester: undefined;
  PastSemesters: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
