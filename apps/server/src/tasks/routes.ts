import { historyEntry } from "@nhip/shared/api/history";
import { taskBatch } from "@nhip/shared/api/taskBatch";
import { tasks } from "@nhip/shared/records/task";
import { z } from "zod";
import { pageOf } from "../http/params";
import { Refusal } from "../http/refusal";
import { route } from "../http/route";
import { reach } from "../records/access";
import { createRecord } from "../records/edit";
import { writeOnce } from "../records/receipts";
import type { Entry } from "../records/rows";
import { busyRoute } from "./busy";
import { taskQuery } from "./filters";
import { historyOf } from "./history";
import { listTasks } from "./list";

export const taskRoutes = [
  busyRoute,

  route({
    method: "GET",
    path: "/tasks",
    summary: "List, filter and search tasks, newest first or by due date",
    query: taskQuery,
    reply: pageOf(tasks.record),
    handle: listTasks,
  }),

  route({
    method: "POST",
    path: "/tasks/batch",
    summary: "Add several tasks, all or none",
    body: taskBatch,
    reply: z.object({ items: z.array(tasks.record) }),
    status: 201,
    async handle(call) {
      const items = await writeOnce(call, "tasks", async (writing) => {
        const created: Entry[] = [];
        const bulkId = Bun.randomUUIDv7();
        try {
          for (const item of call.body.items)
            created.push(await createRecord(writing, "tasks", { ...item, bulkId }));
        } catch (error) {
          if (error instanceof Refusal) {
            error.field = [`items.${created.length}`, error.field].filter(Boolean).join(".");
          }
          throw error;
        }
        return created;
      });
      return `{"items":[${items.join()}]}`;
    },
  }),

  route({
    method: "GET",
    path: "/tasks/:id/history",
    summary: "Who changed what in a task, and when",
    reply: z.object({ items: z.array(historyEntry) }),
    handle: async ({ db, caller, params }) => ({
      items: await historyOf(db, await reach(db, caller, "read", "tasks", params.id!)),
    }),
  }),
];
