// One module, so that the web build loads the finder as one file.
export { findSomeone } from "@nhip/shared/assistants/findSomeone";
export { findPeople } from "@nhip/shared/finder/findPeople";
export { prepareFinder } from "@nhip/shared/finder/prepare";
export { tagFor } from "@nhip/shared/finder/tagFor";
