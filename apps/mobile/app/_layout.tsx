export { RootLayout as default } from "@nhip/app/screens/RootLayout";
export { Crashed as ErrorBoundary } from "@nhip/app/screens/Crashed";
