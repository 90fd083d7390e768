import { expect, test } from "bun:test";
import { releaseStrandedVehicles } from "../accounts/releaseVehicles";
import { runOnce } from "../db/statement";
import { startWorld } from "../testing/world";

const storeAsIs = ({ services }, record) =>
  services.db.write((tx) =>
    runOnce(tx, (db) =>
      db
        .updateTable("records")
        .set({ json: JSON.stringify(record) })
        .where("id", "=", record.id),
    ),
  );

test("a company has each plate once, however it is typed", async () => {
  const { admin, companyId, addCompany, server } = await startWorld();
  const add = (plate, company = companyId) =>
    admin.post("/vehicles", { companyId: company, plate, model: "Vios" });
  const [first, second] = [await add("51A-123.45"), await add("30H-1")];
  await expect(add("51a 12345")).rejects.toThrow("400");
  await expect(admin.patch(`/vehicles/${second.id}`, { plate: "51A12345" })).rejects.toThrow("400");
  expect(await admin.all(`/vehicles?companyId=${companyId}`)).toEqual([first, second]);
  await add(first.plate, await addCompany("Other"));

  await storeAsIs(server, { ...second, plate: first.plate });
  await admin.patch(`/vehicles/${second.id}`, { model: "Innova" });
  for (const { id } of [first, second]) await admin.delete(`/vehicles/${id}`);
  await add(first.plate);
});

test("a vehicle that is stored as a leaver's is freed, and phones are told", async () => {
  const { admin, companyId, join, memberId, server } = await startWorld();
  const [leaver, stayer] = [await join("staff"), await join("staff")];
  const give = ({ id }) =>
    admin.post("/vehicles", { companyId, plate: id, model: "M", assignedTo: id });
  const [stranded] = [await give(leaver), await give(stayer)];
  await admin.delete(`/members/${await memberId(leaver, companyId)}`);
  await storeAsIs(server, stranded);
  const { cursor } = await admin.get(`/sync?companyId=${companyId}`);

  await releaseStrandedVehicles(server.services);
  expect(await admin.all(`/vehicles?companyId=${companyId}`)).toMatchObject([
    { assignedTo: null },
    { assignedTo: stayer.id },
  ]);
  const { changes } = await admin.get(`/sync?companyId=${companyId}&cursor=${cursor}`);
  expect(changes).toHaveLength(1);
});
