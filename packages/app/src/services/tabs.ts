import { ONLY_TAB, type Tabs } from "@nhip/sync/device";

export const tabs: Tabs = ONLY_TAB;
