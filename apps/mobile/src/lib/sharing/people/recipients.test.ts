import { buildPerson, buildTask } from "../../../../test/factories";
import { indexById } from "../../tasks/commit";
import { convertContact, listRecentPeople, resolvePerson } from "./recipients";

const NOW = new Date("2027-01-08T09:41");

test("a contact gives each valid identifier once", () => {
  const contact = {
    id: "maya",
    name: "Maya",
    phones: ["(202) 555-0143", "+12025550143", "911"],
    emails: ["Maya@example.com"],
  };

  expect(convertContact(contact, "US").identifiers).toEqual(["+12025550143", "maya@example.com"]);
});

test("a contact gives at most 20 identifiers", () => {
  const emails = Array.from({ length: 25 }, (_, index) => `maya${index}@example.com`);

  expect(
    convertContact({ id: "maya", name: "Maya", phones: [], emails }, "US").identifiers,
  ).toHaveLength(20);
});

test("a typed address resolves to the stored person and keeps their other fields", () => {
  const maya = buildPerson({
    id: "maya",
    displayName: "Maya Klein",
    email: "maya@example.com",
    phoneE164: "+12025550143",
  });

  const person = resolvePerson(
    { displayName: "", contactRef: null, identifiers: ["maya@example.com"] },
    indexById([maya]),
    NOW,
  );

  expect(person).toEqual({ ...maya, updatedAt: NOW.toISOString() });
});

test("two contacts with one home number are two people", () => {
  const homeNumber = "+12025550143";
  const maya = resolvePerson(
    { displayName: "Maya", contactRef: "1", identifiers: [homeNumber, "maya@example.com"] },
    new Map(),
    NOW,
  );

  const ben = resolvePerson(
    { displayName: "Ben", contactRef: "2", identifiers: [homeNumber] },
    indexById([maya]),
    NOW,
  );

  expect(ben.id).not.toBe(maya.id);
  expect(ben.email).toBeNull();
});

test("a contact resolves to the person that another device's address book created", () => {
  const maya = buildPerson({
    id: "maya",
    displayName: "Maya",
    contactRef: "1",
    email: "maya@example.com",
  });

  const person = resolvePerson(
    { displayName: "Maya", contactRef: "2", identifiers: ["maya@example.com"] },
    indexById([maya]),
    NOW,
  );

  expect(person.id).toBe(maya.id);
});

test("the person with the latest delegated task is the most recent", () => {
  const people = indexById([
    buildPerson({ id: "jonas", displayName: "Jonas", updatedAt: "2027-01-05T00:00:00.000Z" }),
    buildPerson({ id: "maya", displayName: "Maya", updatedAt: "2027-01-01T00:00:00.000Z" }),
  ]);
  const task = buildTask({ delegateId: "maya", updatedAt: "2027-01-07T00:00:00.000Z" });

  expect(listRecentPeople(people, [task]).map(({ id }) => id)).toEqual(["maya", "jonas"]);
});
