export { SignIn as default } from "@nhip/app/screens/account/SignIn";
