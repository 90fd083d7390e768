import { expect, test } from "bun:test";
import { TaskFiles } from "@nhip/sync/files/taskFiles";
import { Office } from "./office";
import { Phone } from "./phone";

test("a download that fails without a reply, as on phones, still says why", async () => {
  const office = await Office.open();
  const phone = new Phone("a", office);
  await phone.launch();
  await phone.signIn(office.admin.login);
  await phone.sync();
  const { store } = phone;
  const task = await store.records("tasks").create({ companyId: office.companyIds[0], title: "T" });
  const [{ id }] = await phone.files.attach(task, [
    { name: "a.txt", type: "text/plain", size: 1, uri: "a" },
  ]);
  await phone.sync();
  const files = new TaskFiles({
    store,
    api: phone.session.current.syncer.api,
    files: {
      uriOf: async () => undefined,
      download: () => Promise.reject(new Error("Unable to download a file")),
    },
    onProgress() {},
  });

  await expect(files.content({ id, size: 1 })).rejects.toMatchObject({ code: "notFetched" });
  await office.ask(office.admin, "DELETE", `/attachments/${id}`);
  await expect(files.content({ id, size: 1 })).rejects.toMatchObject({ code: "not_found" });
  await office.close();
});
