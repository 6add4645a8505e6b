import { indexContacts, searchPeople } from "./search-people";

const CONTACTS = indexContacts([
  { id: "chloe", name: "Chloé Laurent", phones: ["+44 20 7946 0958"], emails: [] },
  { id: "empty", name: "", phones: [], emails: [] },
  { id: "ben", name: "Ben Rossi", phones: [], emails: ["b.rossi@example.com"] },
]);

test.each([
  ["", ["ben", "chloe"]],
  ["laur CHLOE", ["chloe"]],
  ["(020) 7946", ["chloe"]],
  ["rossi@ex", ["ben"]],
  ["zoe", []],
])("the query %j finds %j", (query, expectedIds) => {
  expect(searchPeople(CONTACTS, query).map(({ id }) => id)).toEqual(expectedIds);
});
