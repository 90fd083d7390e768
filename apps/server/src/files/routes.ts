import { type Attachment, attachments, isPhoto } from "@nhip/shared/records/attachment";
import { notFound } from "../http/refusal";
import { SAFE_HEADERS } from "../http/replies";
import { type Call, route } from "../http/route";
import { reach } from "../records/access";
import { readFile } from "./chunks";
import { fileOf, thumbnailOf } from "./thumbnails";
import { receiveFile, uploadQuery } from "./upload";

const ANY_FILE = "application/octet-stream";

/** Three guards against a file running as a page: it is a download, sandboxed, of a harmless type. */
function fileReply(
  body: BodyInit,
  { name, type, size }: Pick<Attachment, "name" | "type" | "size">,
): Response {
  const encodedName = encodeURIComponent(name).replace(
    /['()*]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16)}`,
  );
  return new Response(body, {
    headers: {
      ...SAFE_HEADERS,
      "Content-Security-Policy": `${SAFE_HEADERS["Content-Security-Policy"]}; sandbox`,
      "Content-Disposition": `attachment; filename*=UTF-8''${encodedName}`,
      "Content-Type": isPhoto({ type }) || type === "application/pdf" ? type : ANY_FILE,
      "Content-Length": String(size),
      "Cache-Control": "no-store",
    },
  });
}

async function reachFile({
  db,
  caller,
  params,
}: Call): Promise<[Attachment, { id: string; size: number }]> {
  const { record } = await reach(db, caller, "read", "attachments", params.id!);
  const file = await fileOf(db, record);
  if (!file) throw notFound();
  return [record as Attachment, file];
}

/** Listing, reading and deleting an attachment are the routes that every record has. */
export const fileRoutes = [
  route({
    method: "POST",
    path: "/attachments",
    summary: "Attach a file to a task. The body is the file",
    query: uploadQuery,
    bodyMediaType: "*/*",
    reply: attachments.record,
    status: 201,
    handle: receiveFile,
  }),

  route({
    method: "GET",
    path: "/attachments/:id/content",
    summary: "The bytes of a file, as they were sent",
    mediaType: "*/*",
    async handle(call) {
      const [attachment, file] = await reachFile(call);
      return fileReply(readFile(call.db, file), attachment);
    },
  }),

  route({
    method: "GET",
    path: "/attachments/:id/thumbnail",
    summary: "A photo reduced to 400 pixels. Any other file has none",
    mediaType: "image/webp",
    async handle(call) {
      const [attachment, file] = await reachFile(call);
      const bytes = isPhoto(attachment)
        ? await thumbnailOf(call.db, attachment.id, file)
        : undefined;
      if (!bytes?.length) throw notFound();
      return fileReply(bytes as BodyInit, {
        name: "thumbnail.webp",
        type: "image/webp",
        size: bytes.length,
      });
    },
  }),
];
