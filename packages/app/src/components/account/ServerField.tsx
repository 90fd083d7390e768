import { text } from "@nhip/shared/fields";
import { problem } from "@nhip/shared/problems";
import { readServerAddress } from "@nhip/sync/api/address";
import type { ReactNode } from "react";
import type { Path } from "react-hook-form";
import { ownServer } from "../../services/serverAddress";
import { session$ } from "../../state/session";
import { t } from "../../strings/account";
import { TextField } from "../forms/TextField";
import type { FieldProps } from "../forms/useRecordForm";

export const serverAddress = text(2000)
  .transform((typed) => readServerAddress(typed) ?? "")
  .refine(
    Boolean,
    problem({ en: "Enter an address like nhip.example.com", vi: "Hãy nhập dạng nhip.congty.vn" }),
  );

export function initialServer(fromLink?: string): string {
  return ownServer ?? fromLink ?? session$.address.peek() ?? "";
}

/** The web app belongs to one server, so only a phone asks. */
export function ServerField<Typed extends { server: string }>({
  form,
}: Pick<FieldProps<Typed>, "form">): ReactNode {
  if (ownServer) return null;
  return (
    <TextField
      form={form}
      name={"server" as Path<Typed>}
      kind="code"
      inputMode="url"
      label={t("server")}
      hint={t("serverHint")}
    />
  );
}
