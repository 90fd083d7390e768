import type { ContactCard } from "@nhip/shared/people/vcards";

export const readPhoneContacts: (() => Promise<ContactCard[]>) | undefined = undefined;
