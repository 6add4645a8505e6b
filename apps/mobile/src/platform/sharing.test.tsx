import { Contact, getPermissionsAsync } from "expo-contacts";
import { setItemAsync } from "expo-secure-store";
import { Share } from "react-native";

import { createSharingAdapters } from "./sharing";

jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  getPermissionsAsync: jest.fn(),
}));

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
  setItemAsync: jest.fn(),
}));

const { contacts, secureStorage, shareText } = createSharingAdapters();

test.each([
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
  [{ granted: true }, "granted"],
  [{ granted: true, accessPrivileges: "limited" }, "limited"],
])("the contacts permission %j is %s", async (response, expected) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await contacts.getPermission()).toBe(expected);
});

test("a contact's missing fields become empty ones", async () => {
  (Contact.getAllDetails as jest.Mock).mockResolvedValue([
    { id: "1", fullName: null, phones: [{ number: "202 555 0143" }, {}], emails: null },
  ]);

  expect(await contacts.listContacts()).toEqual([
    { id: "1", name: "", phones: ["202 555 0143"], emails: [] },
  ]);
});

test("the token is stored so that a locked device can read it", async () => {
  await secureStorage.setItem("key", "token");

  expect(setItemAsync).toHaveBeenCalledWith("key", "token", {
    keychainAccessible: "after-first-unlock",
  });
});

test("text goes to the system share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await shareText("Book the venue");

  expect(share).toHaveBeenCalledWith({ message: "Book the venue" });
});
