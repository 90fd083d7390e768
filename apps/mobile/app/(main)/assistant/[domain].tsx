export { Chat as default } from "@nhip/app/screens/assistants/Chat";
