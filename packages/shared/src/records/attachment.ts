import { z } from "zod";
import { LIMITS } from "../api/limits";
import { id, text } from "../fields";
import { defineResource, type TypesOf } from "./define";
import { comments } from "./work";

/** What is known of a file on a task. It is made by sending the bytes, and never changes. */
export const attachments = defineResource({
  fields: {
    taskId: id,
    /** The comment that it came with, and is deleted with. */
    commentId: id.nullable(),
    name: text(255),
    type: text(255),
    size: z.int().min(1).max(LIMITS.fileBytes),
  },
  defaults: () => ({ commentId: null }),
  fixed: ["taskId", "commentId", "name", "type", "size"],
  references: { taskId: "tasks", commentId: "comments" },
  parent: "taskId",
  orphan: "delete",
  rights: {
    read: "parent",
    create: () => true,
    write: () => false,
    delete: (viewer, file, task) => comments.rights.delete!(viewer, file as never, task),
  },
});

export type Attachment = TypesOf<typeof attachments>["record"];

/** Pictures that every phone and browser can draw, and that cannot hold a script. */
export function isPhoto({ type }: Pick<Attachment, "type">): boolean {
  return /^image\/(jpeg|png|webp|gif)$/.test(type);
}
