import { expect, test } from "bun:test";
import { RESOURCE_NAMES } from "@nhip/shared/records/resources";
import { drawSitePhoto } from "../demo/sitePhoto";
import { outcome } from "../testing/client";
import { upload } from "../testing/files";
import { startWorld } from "../testing/world";

const MANAGERS = ["manager", "admin", "parentManager", "parentAdmin"];
const HEADS = ["head", "otherHead", "teamlessHead"];
const LEADERS = [...HEADS, ...MANAGERS];
const ADMINS = ["admin", "parentAdmin"];
const MEMBERS = ["staff", "sales", "owner", ...LEADERS];
const GROUP = [...MEMBERS, "parentHead", "parentStaff", "siblingAdmin"];
const DRIVER = ["owner", ...MANAGERS];
const OWNER = ["head", ...DRIVER];
const SALES = ["sales", "owner", ...LEADERS];

// `owner` is in sales and in `head`'s team, and makes each record that sales may make.
// Who may: read, create, edit, delete; and a draft, whose first field is the one that is edited.
const RIGHTS = {
  projects: [MEMBERS, LEADERS, MANAGERS, MANAGERS, () => ({ name: "P" })],
  "task-types": [MEMBERS, LEADERS, MANAGERS, MANAGERS, () => ({ name: "T" })],
  teams: [MEMBERS, ADMINS, ADMINS, ADMINS, () => ({ name: "T" })],
  tasks: [OWNER, MEMBERS, OWNER, OWNER, () => ({ title: "T" })],
  comments: [OWNER, OWNER, ["owner"], OWNER, ({ taskId }) => ({ text: "C", taskId })],
  "checklist-items": [OWNER, OWNER, OWNER, OWNER, ({ taskId }) => ({ text: "C", taskId })],
  "prospect-companies": [OWNER, SALES, OWNER, OWNER, () => ({ name: "P" })],
  "prospect-contacts": [OWNER, SALES, OWNER, OWNER, () => ({ name: "P" })],
  needs: [
    OWNER,
    OWNER,
    OWNER,
    OWNER,
    ({ ownerId }) => ({ description: "N", ownerType: "company", ownerId }),
  ],
  listings: [
    MEMBERS,
    SALES,
    OWNER,
    OWNER,
    () => ({ title: "L", side: "buy", description: "D", contactName: "N", contactPhone: "1" }),
  ],
  "sales-scripts": [MEMBERS, SALES, SALES, SALES, () => ({ title: "S", stage: "S", body: "B" })],
  vehicles: [
    MEMBERS,
    MANAGERS,
    MANAGERS,
    MANAGERS,
    () => ({ model: "M", plate: crypto.randomUUID() }),
  ],
  "maintenance-items": [
    MEMBERS,
    DRIVER,
    DRIVER,
    DRIVER,
    ({ vehicleId }) => ({ title: "M", dueDate: "2027-02-01", vehicleId }),
  ],
  "handbook-articles": [
    MEMBERS,
    ADMINS,
    ADMINS,
    ADMINS,
    () => ({ title: "A", section: "team", bodyMarkdown: "B" }),
  ],
  "directory-entries": [GROUP, ADMINS, ADMINS, ADMINS, () => ({ name: "D", position: "P" })],
};

async function cast() {
  const world = await startWorld();
  const [companyId, sibling] = [await world.addCompany("Ours"), await world.addCompany("Sibling")];
  const { head, teamId } = await world.addDepartment(companyId);
  const people = {
    head,
    otherHead: (await world.addDepartment(companyId)).head,
    teamlessHead: await world.join("manager", companyId),
    parentHead: (await world.addDepartment()).head,
    staff: await world.join("staff", companyId),
    sales: await world.join("sales", companyId),
    owner: await world.join("sales", companyId),
    manager: await world.join("manager", companyId),
    admin: await world.join("admin", companyId),
    parentStaff: await world.join("staff"),
    parentManager: await world.join("manager"),
    parentAdmin: world.admin,
    siblingAdmin: await world.join("admin", sibling),
    removed: await world.join("admin", companyId),
  };
  await world.changeMember(people.owner, { teamId }, companyId);
  await world.changeMember(people.teamlessHead, { scope: "team" }, companyId);
  await world.admin.delete(`/members/${await world.memberId(people.removed, companyId)}`);
  return { world, companyId, people };
}

// Notices are made by the server alone, and have their own test of who sees them.
test.each(RESOURCE_NAMES.filter((type) => type !== "notices" && type !== "attachments"))(
  "every role and method on %s",
  async (type) => {
    const { world, companyId, people } = await cast();
    const { owner, admin } = people;
    const vehicle = { companyId, plate: "V", model: "M", assignedTo: owner.id };
    const [readers, creators, editors, deleters, draftOf] = RIGHTS[type];
    const parents = {
      taskId: (await owner.post("/tasks", { companyId, title: "T" })).id,
      ownerId: (await owner.post("/prospect-companies", { companyId, name: "P" })).id,
      vehicleId: (await admin.post("/vehicles", vehicle)).id,
    };
    const fields = draftOf(parents);
    const draft = () => ({ companyId, ...draftOf(parents) });
    const edit = { [Object.keys(fields)[0]]: "Edited" };

    for (const [role, who] of Object.entries({ ...people, anonymous: world.anonymous })) {
      const { id } = await (creators.includes("owner") ? owner : admin).post(`/${type}`, draft());
      const status = async (method, path, body) =>
        (await who.send(method, `/${type}${path}`, body)).status;
      const holds = async (path) => {
        const { status, body } = await who.send("GET", `${path}?companyId=${companyId}`);
        return status === 200 ? JSON.stringify(body).includes(id) : status;
      };
      const seen = {
        role,
        list: await holds(`/${type}`),
        sync: await holds("/sync"),
        read: await status("GET", `/${id}`),
        create: await status("POST", "", draft()),
        edit: await status("PATCH", `/${id}`, edit),
        delete: await status("DELETE", `/${id}`),
      };

      const reads = readers.includes(role);
      const isMember = MEMBERS.includes(role);
      const refused = reads ? 403 : 404;
      const expected = {
        list: reads || (isMember ? false : 403),
        sync: isMember ? reads : 403,
        read: reads ? 200 : 404,
        create: creators.includes(role) ? 201 : isMember && fields.taskId ? 404 : 403,
        edit: editors.includes(role) ? 200 : refused,
        delete: deleters.includes(role) ? 204 : refused,
      };
      if (role === "anonymous") for (const key in expected) expected[key] = 401;
      expect(seen).toEqual({ role, ...expected });
    }
  },
);

test("every role and route on files", async () => {
  const { world, companyId, people } = await cast();
  const { owner } = people;
  const { id: taskId } = await owner.post("/tasks", { companyId, title: "T" });
  const photo = await (await drawSitePhoto(1)).bytes();
  const [readers, , , deleters] = RIGHTS.comments;

  for (const [role, who] of Object.entries({ ...people, anonymous: world.anonymous })) {
    const { id } = (await upload(owner, { taskId, name: "a.jpg" }, photo)).body;
    const status = async (method, path = "", body) =>
      (await who.send(method, `/attachments/${id}${path}`, body)).status;
    const holds = async (path) =>
      JSON.stringify((await who.send("GET", `${path}companyId=${companyId}`)).body).includes(id);
    const reads = readers.includes(role);
    const refused = role === "anonymous" ? 401 : 404;
    expect({
      role,
      lists: [
        await holds("/attachments?"),
        await holds(`/attachments?taskId=${taskId}&`),
        await holds("/sync?"),
      ],
      reads: [
        await status("GET"),
        await status("GET", "/content"),
        await status("GET", "/thumbnail"),
      ],
      add: (await upload(who, { taskId })).status,
      edit: await status("PATCH", "", { name: "b.html" }),
      delete: await status("DELETE"),
    }).toEqual({
      role,
      lists: Array(3).fill(reads),
      reads: Array(3).fill(reads ? 200 : refused),
      add: reads ? 201 : refused,
      edit: 404,
      delete: deleters.includes(role) ? 204 : refused,
    });
  }
});

test("a participant adds files and deletes only their own, and loses them all with the task", async () => {
  const { admin, companyId, join, addTask } = await startWorld();
  const staff = await join("staff");
  const { id: taskId } = await addTask(admin, { participantIds: [staff.id] });
  const { id: commentId } = await staff.post("/comments", { companyId, taskId, text: "C" });
  const add = async (who, query) =>
    `/attachments/${(await upload(who, { taskId, ...query })).body.id}`;
  const [theirs, own, kept] = [await add(admin), await add(staff), await add(staff, { commentId })];
  expect(await outcome(staff.send("DELETE", theirs))).toBe("403 forbidden");
  expect(await outcome(staff.send("DELETE", own))).toBe("204");
  expect(await outcome(staff.send("GET", `${kept}/content`))).toBe("200");
  await admin.patch(`/tasks/${taskId}`, { participantIds: [] });
  expect(await outcome(staff.send("GET", `${kept}/content`))).toBe("404 not_found");
});

test("the report, guides and the group's articles have their own few writers and readers", async () => {
  const { companyId, people } = await cast();
  const article = { section: "company", title: "For all", bodyMarkdown: "B" };
  const { id } = await people.parentAdmin.post("/handbook-articles", article);
  for (const [role, who] of Object.entries(people)) {
    const succeeds = async (...request) => (await who.send(...request)).status < 300;
    expect({
      role,
      report: await succeeds("GET", `/reports/progress?companyId=${companyId}`),
      guide: await succeeds("PUT", "/guides/home", { bodyMarkdown: "B" }),
      invite: await succeeds("POST", "/invitations", {
        companyId,
        name: "N",
        email: "n@x.test",
        role: "staff",
      }),
      addArticle: await succeeds("POST", "/handbook-articles", article),
      editArticle: await succeeds("PATCH", `/handbook-articles/${id}`, { title: "T" }),
      readArticle: await succeeds("GET", `/handbook-articles/${id}`),
    }).toEqual({
      role,
      report: LEADERS.includes(role),
      guide: role === "parentAdmin",
      invite: ADMINS.includes(role),
      addArticle: role === "parentAdmin",
      editArticle: role === "parentAdmin",
      readArticle: GROUP.includes(role),
    });
  }
  const listed = await people.staff.all(`/handbook-articles?companyId=${companyId}`);
  expect(listed.map((each) => each.id)).toContain(id);
});

test.each(["member", "head"])("a team's %s sees an outsider's task by no route", async (who) => {
  const { admin, companyId, join, addTask, addCompany, addDepartment } = await startWorld();
  const [department, colleague] = [await addDepartment(), await join("staff")];
  const staff = department[who];
  const child = await addCompany("Child");
  await join("manager", child, staff.email);
  const { cursor } = await staff.get(`/sync?companyId=${companyId}`);
  const task = await addTask(colleague, {
    title: "Secret",
    due: "2027-01-01",
    participantIds: who === "head" ? [department.member.id] : [],
  });
  await colleague.post("/comments", { companyId, taskId: task.id, text: "Secret" });
  await colleague.post("/checklist-items", { companyId, taskId: task.id, text: "Secret" });
  await admin.patch(`/tasks/${task.id}`, { description: "Secret" });
  const gone = await addTask(colleague);
  await colleague.delete(`/tasks/${gone.id}`);

  const mine = `companyId=${companyId}`;
  const lists = [
    "",
    "&q=secret",
    "&sort=due",
    "&teamId=none",
    "&overdue=true",
    `&assigneeId=${colleague.id}`,
  ];
  for (const path of [
    ...lists.flatMap((filter) => [
      `/tasks?${mine}${filter}`,
      `/tasks?${mine}&companyId=${child}${filter}`,
    ]),
    `/comments?${mine}`,
    "/notices",
    `/checklist-items?${mine}`,
    `/sync?${mine}`,
    `/sync?${mine}&cursor=${cursor}`,
    `/sync?companyId=${child}`,
  ]) {
    expect(JSON.stringify(await staff.get(path))).not.toMatch(
      new RegExp(`Secret|${task.id}|${gone.id}`),
    );
  }
  for (const path of [
    `/tasks/${task.id}`,
    `/tasks/${task.id}/history`,
    `/comments?${mine}&taskId=${task.id}`,
  ]) {
    expect(await outcome(staff.send("GET", path))).toBe("404 not_found");
  }
  const claim = (id) => staff.send("POST", "/tasks", { id, companyId, title: "Mine" });
  expect(await claim(task.id)).toMatchObject({ status: 409, body: (await claim(gone.id)).body });
  const report = await staff.send("GET", `/reports/progress?${mine}&companyId=${child}`);
  expect(report).toMatchObject(who === "head" ? { body: { byPerson: [] } } : { status: 403 });
});

test("an assignee edits, a participant comments, and only managers assign to others", async () => {
  const { admin, companyId, join, addTask } = await startWorld();
  const [assignee, participant] = [await join("staff"), await join("staff")];
  const task = await addTask(admin, { assigneeId: assignee.id, participantIds: [participant.id] });
  const path = `/tasks/${task.id}`;
  const child = { companyId, taskId: task.id, text: "T" };
  expect(
    await outcome(assignee.send("PATCH", path, { status: "done", assigneeId: assignee.id })),
  ).toBe("200");
  expect(await outcome(assignee.send("PATCH", path, { assigneeId: participant.id }))).toBe(
    "403 forbidden",
  );
  expect(await outcome(assignee.send("DELETE", path))).toBe("403 forbidden");
  expect(await outcome(participant.send("PATCH", path, { title: "T" }))).toBe("403 forbidden");
  expect(await outcome(participant.send("POST", "/comments", child))).toBe("201");
  expect(await outcome(participant.send("POST", "/checklist-items", child))).toBe("403 forbidden");
  await expect(addTask(assignee, { assigneeId: participant.id })).rejects.toThrow("403");
});
