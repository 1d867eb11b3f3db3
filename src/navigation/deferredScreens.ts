import { createDeferredComponent } from "../components/createDeferredComponent";

// Every screen but Today loads on first use.

export const Activity = createDeferredComponent(() => import("../screens/Activity"));
export const Backup = createDeferredComponent(() => import("../screens/Backup"));
export const Calendar = createDeferredComponent(() => import("../screens/Calendar"));
export const CatchUp = createDeferredComponent(() => import("../screens/CatchUp"));
export const DataRecovery = createDeferredComponent(() => import("../screens/DataRecovery"));
export const ImportTimetable = createDeferredComponent(() => import("../screens/ImportTimetable"));
export const NewSemester = createDeferredComponent(() => import("../screens/NewSemester"));
export const PastSemesters = createDeferredComponent(() => import("../screens/PastSemesters"));
export const Plan = createDeferredComponent(() => import("../screens/Plan"));
export const PortalNumbers = createDeferredComponent(() => import("../screens/PortalNumbers"));
export const Profile = createDeferredComponent(() => import("../screens/Profile"));
export const Report = createDeferredComponent(() => import("../screens/Report"));
export const Restore = createDeferredComponent(() => import("../screens/Restore"));
export const Settings = createDeferredComponent(() => import("../screens/Settings"));
export const Setup = createDeferredComponent(() => import("../screens/Setup"));
export const ShareTimetable = createDeferredComponent(() => import("../screens/ShareTimetable"));
export const Subject = createDeferredComponent(() => import("../screens/Subject"));
export const SubjectEditor = createDeferredComponent(() => import("../screens/SubjectEditor"));
export const Subjects = createDeferredComponent(() => import("../screens/Subjects"));
export const Timetable = createDeferredComponent(() => import("../screens/Timetable"));
export const Welcome = createDeferredComponent(() => import("../screens/Welcome"));
export const Wrapped = createDeferredComponent(() => import("../screens/Wrapped"));
