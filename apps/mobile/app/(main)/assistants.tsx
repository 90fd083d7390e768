export { Assistants as default } from "@nhip/app/screens/assistants/Assistants";
