import { createDeferredComponent as defer } from "../../components/createDeferredComponent";

// Everything that Today's first frame does not need. There are only two chunks because Metro moves
// any module that two chunks share into the start-up bundle.

const loadMain = (): Promise<typeof import("./mainChunk")> => import("./mainChunk");
const loadGestures = (): Promise<typeof import("./gestureChunk")> => import("./gestureChunk");

export const Activity = defer(async () => (await loadMain()).Activity);
export const Backup = defer(async () => (await loadMain()).Backup);
export const BaselineDateSheet = defer(async () => (await loadMain()).BaselineDateSheet);
export const Calendar = defer(async () => (await loadMain()).Calendar);
export const CatchUp = defer(async () => (await loadGestures()).CatchUp);
export const DataRecovery = defer(async () => (await loadMain()).DataRecovery);
export const ExtraClassSheet = defer(async () => (await loadMain()).ExtraClassSheet);
export const ImportTimetable = defer(async () => (await loadMain()).ImportTimetable);
export const NewSemester = defer(async () => (await loadMain()).NewSemester);
export const PastSemesters = defer(async () => (await loadMain()).PastSemesters);
export const Plan = defer(async () => (await loadMain()).Plan);
export const PortalNumbers = defer(async () => (await loadMain()).PortalNumbers);
export const Profile = defer(async () => (await loadMain()).Profile);
export const Report = defer(async () => (await loadMain()).Report);
export const Restore = defer(async () => (await loadMain()).Restore);
export const Settings = defer(async () => (await loadMain()).Settings);
export const Setup = defer(async () => (await loadMain()).Setup);
export const ShareTimetable = defer(async () => (await loadMain()).ShareTimetable);
export const Subject = defer(async () => (await loadMain()).Subject);
export const SubjectEditor = defer(async () => (await loadMain()).SubjectEditor);
export const Subjects = defer(async () => (await loadMain()).Subjects);
export const Timetable = defer(async () => (await loadMain()).Timetable);
export const Welcome = defer(async () => (await loadMain()).Welcome);
export const Wrapped = defer(async () => (await loadGestures()).Wrapped);
export const WrappedBanner = defer(async () => (await loadMain()).WrappedBanner);
