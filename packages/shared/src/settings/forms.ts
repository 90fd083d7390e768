import { z } from "zod";
import { newPassword, passwordBody, profileBody, replacesLogin, type User } from "../api/accounts";
import { problem } from "../problems";

const DIFFERS = problem({ en: "The two do not match", vi: "Hai lần nhập không khớp" }, "again");

function isTypedTwice({ password, again }: { password: string; again: string }): boolean {
  return password === again.normalize("NFC");
}

export const passwordChangeForm = passwordBody
  .extend({ again: z.string() })
  .refine(isTypedTwice, DIFFERS);

export const backupPasswordForm = z
  .object({ password: newPassword, again: z.string() })
  .refine(isTypedTwice, DIFFERS);

export const restoreForm = z.object({ password: passwordBody.shape.current });

const profileFields = profileBody
  .pick({ name: true, email: true, phone: true })
  .required()
  .extend({ password: z.string(), photo: z.string().nullish() });

/** Gives the body for `PATCH /me`. Only replacing an email or phone needs the password. */
export function profileForm(
  user: User,
): z.ZodType<z.output<typeof profileBody>, z.input<typeof profileFields>> {
  return profileFields
    .refine(
      ({ email, phone }) => email || phone,
      problem(
        {
          en: "Keep an email or a phone to sign in with",
          vi: "Cần có email hoặc số điện thoại để đăng nhập",
        },
        "email",
      ),
    )
    .refine(
      (values) => !replacesLogin(user, values) || values.password,
      problem({ en: "Enter your password", vi: "Hãy nhập mật khẩu" }, "password"),
    )
    .transform(({ name, email, phone, password }) => ({
      name,
      ...(email !== user.email && { email }),
      ...(phone !== user.phone && { phone }),
      ...(replacesLogin(user, { email, phone }) && { password }),
    }));
}
