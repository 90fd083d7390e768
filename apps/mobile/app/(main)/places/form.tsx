export { PlaceForm as default } from "@nhip/app/screens/places/PlaceForm";
