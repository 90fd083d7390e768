// Themes must exist before any route's styles are made.
import "@nhip/app/ui/unistyles";
import "expo-router/entry";
import "@nhip/app/state/backgroundCheck";
import "./firstScreens";
