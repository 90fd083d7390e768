import { expect, test } from "bun:test";
import { familyOf, partnerOf, sharedRecords, signedInPhone, syncAll } from "./family";
import { Network, settle } from "./network";
import { Office } from "./office";
import { Random } from "./random";

const STEPS = 150;

test.each([1, 2, 3, 4, 5, 6])(
  "seed %d: a household's phones lose no edit and end equal, through lost calls, kills and a removal",
  async (seed) => {
    const [office, random] = [await Office.open(), new Random(seed)];
    const network = new Network(office, random);
    const mum = await signedInPhone(office, "mum", office.admin.login);
    const { id: memberId } = await familyOf(mum).members.create({ name: "An", color: "#aa3366" });
    await mum.household.start();
    const phones = [mum, await partnerOf(office, mum, "dad"), await partnerOf(office, mum, "gran")];
    const leaver = await partnerOf(office, mum, "leaver");
    for (const phone of phones) {
      phone.carry = network.carry;
      phone.maxEntries = random.pick([3, 7, 900]);
      await phone.launch();
    }

    // Each phone edits a field of its own, so every last value must survive.
    const expected = new Map();
    const deleted = new Set();
    for (let step = 0; step < STEPS; step++) {
      office.now += random.below(5000);
      const at = random.below(phones.length);
      const phone = phones[at];
      if (phone.isKilled) await phone.launch();
      const { exams } = familyOf(phone);
      const exam = random.pick((await sharedRecords(phone).catch(() => ({ exams: [] }))).exams);
      const change = { [["subject", "room", "note"][at]]: `v${step}` };
      const act = random.weighted([
        [
          3,
          async () => {
            const fields = { memberId, subject: "New", examKind: "test", date: "2027-03-01" };
            const made = await exams.create(fields);
            expected.set(made.id, { ...made });
          },
        ],
        [
          8,
          async () =>
            exam && Object.assign(expected.get((await exams.update(exam.id, change)).id), change),
        ],
        [1, async () => exam && exams.remove(exam.id).then(() => deleted.add(exam.id))],
        [6, async () => void phone.sync()],
        [1, async () => (phone.writesUntilKill = 2 + random.below(6))],
        [1, () => network.deliverStray()],
      ]);
      await act().catch(() => {});
      if (step === STEPS / 2) await leaver.session.deleteAccount();
      for (let moves = random.below(8); moves > 0; moves--) {
        await settle();
        await network.advance(12);
      }
    }

    for (const phone of phones) {
      phone.carry = (call) => office.serve(call);
      await phone.launch();
    }
    await syncAll(...phones);
    const exams = [...expected.values()].filter(({ id }) => !deleted.has(id));
    exams.sort((a, b) => a.id.localeCompare(b.id));
    expect(exams.length).toBeGreaterThan(0);
    for (const phone of phones) expect((await sharedRecords(phone)).exams).toEqual(exams);
    await office.close();
  },
  60_000,
);
