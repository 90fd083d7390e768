export {
  MainLayout as default,
  mainSettings as unstable_settings,
} from "@nhip/app/screens/MainLayout";
