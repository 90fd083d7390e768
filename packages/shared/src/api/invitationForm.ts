import { z } from "zod";
import { email, text } from "../fields";
import { normalizePhone } from "../phone";
import { problem } from "../problems";
import { invitationBody } from "./accounts";

const { companyId, name, role, teamId, scope, inDirectory } = invitationBody.shape;

const login = text(254).refine(
  (value) => (value.includes("@") ? email.safeParse(value).success : normalizePhone(value)),
  problem({
    en: "Enter an address like name@example.com, or a number like 0912 345 678",
    vi: "Hãy nhập email dạng ten@congty.vn hoặc số dạng 0912 345 678",
  }),
);

/** An invitation as it is typed, with one box for an email or a phone. */
export const invitationForm = z
  .object({ companyId, name, login, role, teamId, scope, inDirectory })
  .transform(({ login, ...rest }) => ({
    ...rest,
    [login.includes("@") ? "email" : "phone"]: login,
  }));
