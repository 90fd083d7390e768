import { RESOURCE_NAMES, resourceOf, type ResourceName } from "@nhip/shared/records/resources";
import { pageOf } from "../http/params";
import { route, type Route } from "../http/route";
import { reach } from "./access";
import { createRecord, deleteRecord, patchRecord } from "./edit";
import { childListQuery, listQuery, listRecords } from "./list";
import { writeOnce } from "./receipts";

function listRoute(type: ResourceName): Route {
  const { record, parent } = resourceOf(type);
  return route({
    method: "GET",
    path: `/${type}`,
    summary: `List a company's ${type}, oldest first`,
    query: parent === "taskId" ? childListQuery : listQuery,
    reply: pageOf(record),
    handle: (call) => listRecords(call, type),
  });
}

function recordRoutes(type: ResourceName): Route[] {
  const { draft, patch, record } = resourceOf(type);
  return [
    route({
      method: "POST",
      path: `/${type}`,
      summary: `Add to ${type}`,
      body: draft,
      reply: record,
      status: 201,
      async handle(call) {
        const [json] = await writeOnce(call, type, async (writing) => [
          await createRecord(writing, type, call.body),
        ]);
        return json;
      },
    }),
    route({
      method: "GET",
      path: `/${type}/:id`,
      summary: `Read one of ${type}`,
      reply: record,
      handle: async ({ db, caller, params }) =>
        (await reach(db, caller, "read", type, params.id!)).row.json!,
    }),
    route({
      method: "PATCH",
      path: `/${type}/:id`,
      summary: `Change one of ${type}. For each field, the latest updatedAt wins`,
      body: patch,
      reply: record,
      async handle(call) {
        const [json] = await writeOnce(call, type, async (writing) => [
          await patchRecord(writing, type, call.params.id!, call.body),
        ]);
        return json;
      },
    }),
    route({
      method: "DELETE",
      path: `/${type}/:id`,
      summary: `Delete one of ${type}`,
      async handle(call) {
        await writeOnce(call, type, async (writing) => {
          await deleteRecord(writing, type, call.params.id!);
          return [];
        });
      },
    }),
  ];
}

export const resourceRoutes = [
  ...RESOURCE_NAMES.filter((type) => type !== "tasks" && type !== "notices").map(listRoute),
  // An attachment is made by sending its file, and never changes.
  ...RESOURCE_NAMES.flatMap((type) =>
    recordRoutes(type).filter(({ body }) => !body || type !== "attachments"),
  ),
];
