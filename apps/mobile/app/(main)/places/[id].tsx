export { PlaceDetail as default } from "@nhip/app/screens/places/PlaceDetail";
