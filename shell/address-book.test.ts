import { buildContactDraft } from "@kithline/domain/formats/contact-draft";
import { Contact, requestPermissionsAsync } from "expo-contacts";
import { Platform } from "react-native";
import { addressBook } from "./address-book";

jest.mock("expo-contacts", () => ({
  ContactField: { FULL_NAME: "fullName", NOTE: "note", BIRTHDAY: "birthday" },
  ContactsSortOrder: { GivenName: "givenName" },
  Contact: { getAllDetails: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const getAllDetails = jest.mocked(Contact.getAllDetails);

beforeEach(() => {
  getAllDetails.mockReset().mockResolvedValue([]);
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never);
});

test("reads nothing when permission is denied", async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
  expect(await addressBook!.readPeople()).toBeNull();
  expect(getAllDetails).not.toHaveBeenCalled();
});

test("does not request the field that the platform rejects", async () => {
  await addressBook!.readPeople();
  const fields = getAllDetails.mock.calls[0]![0];
  expect(fields).toContain("fullName");
  expect(fields).not.toContain(Platform.OS === "ios" ? "note" : "birthday");
});

test("maps a person's details to field values", async () => {
  getAllDetails.mockResolvedValue([
    {
      fullName: "Ivy Chen",
      company: null,
      phones: [{ number: "+1 202 555 0188" }, {}],
      addresses: [{ street: "1 Quay", city: "Cork" }],
      dates: [{ label: "Anniversary", date: { month: 2, day: 29 } }],
    },
  ] as never);

  const people = await addressBook!.readPeople();

  expect(people!.map(buildContactDraft)).toMatchObject([
    {
      name: "Ivy Chen",
      phone: "+1 202 555 0188",
      notes: expect.stringMatching(/^Address: 1 Quay, Cork\nAnniversary: \D*29\D*$/),
    },
  ]);
});
