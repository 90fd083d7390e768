export { MoveLesson as default } from "@nhip/app/screens/family/MoveLesson";
