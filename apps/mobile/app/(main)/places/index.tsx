export { Places as default } from "@nhip/app/screens/places/Places";
