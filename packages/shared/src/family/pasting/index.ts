/** One module for the app to load when something is pasted, so that its first load holds none of it. */
export { pastedGrid } from "./pastedGrid";
export { readExamList } from "./readExamList";
export { MAX_PASTE_LENGTH } from "./readTimetable";
