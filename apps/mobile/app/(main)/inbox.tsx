export { Inbox as default } from "@nhip/app/screens/inbox/Inbox";
