import type { ContactField, FieldValue } from "@kithline/domain/formats/field-value";
import { joinNonEmpty } from "@kithline/domain/text";
import {
  Contact,
  type ContactDate,
  type ContactDetails,
  ContactField as Field,
  ContactsSortOrder,
  requestPermissionsAsync,
} from "expo-contacts";
import { DateTime } from "luxon";
import { Platform } from "react-native";
import type { AddressBook } from "core/services/transfer-services";

const COMMON_FIELDS = [
  Field.FULL_NAME,
  Field.COMPANY,
  Field.DEPARTMENT,
  Field.JOB_TITLE,
  Field.EMAILS,
  Field.PHONES,
  Field.ADDRESSES,
  Field.DATES,
  Field.RELATIONS,
  Field.URL_ADDRESSES,
];
// Android rejects BIRTHDAY, and iOS rejects NOTE without an entitlement that Apple grants.
const IOS_FIELDS = [Field.NICKNAME, Field.BIRTHDAY, Field.SOCIAL_PROFILES, Field.IM_ADDRESSES];
const ANDROID_FIELDS = [Field.NOTE, Field.EXTRA_NAMES];

const LEAP_YEAR = 2000;

function formatDate(date: ContactDate | null | undefined): string {
  if (!date) return "";
  const { year, month, day } = date;
  return DateTime.local(year || LEAP_YEAR, month, day).toLocaleString({
    year: year ? "numeric" : undefined,
    month: "long",
    day: "numeric",
  });
}

function createValue(field: ContactField, text?: string | null): FieldValue {
  return { field, text: text ?? "" };
}

function createOtherValue(label: string | undefined, text?: string | null): FieldValue {
  return { field: "other", label: label || "Other", text: text ?? "" };
}

function listFieldValues(person: Partial<ContactDetails>): FieldValue[] {
  return [
    createValue("name", person.fullName),
    createValue("company", person.company),
    createValue("title", person.jobTitle),
    createValue("notes", person.note),
    createOtherValue("Department", person.department),
    createOtherValue("Nickname", person.nickname),
    createOtherValue("Birthday", formatDate(person.birthday)),
    person.phones?.map(({ number }) => createValue("phone", number)),
    person.emails?.map(({ address }) => createValue("email", address)),
    person.urlAddresses?.map(({ url }) => createValue("link", url)),
    person.socialProfiles?.map(({ url, service, username }) =>
      url ? createValue("link", url) : createOtherValue(service, username),
    ),
    person.addresses?.map(({ street, city, state, region, postcode, country }) =>
      createOtherValue(
        "Address",
        joinNonEmpty([street, city, state || region, postcode, country], ", "),
      ),
    ),
    person.imAddresses?.map(({ service, username }) => createOtherValue(service, username)),
    person.extraNames?.map(({ name }) => createOtherValue("Nickname", name)),
    person.dates?.map(({ label, date }) => createOtherValue(label, formatDate(date))),
    person.relations?.map(({ label, name }) => createOtherValue(label, name)),
  ].flatMap((values) => values ?? []);
}

export const addressBook: AddressBook | null = {
  async readPeople() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return null;
    const fields = [...COMMON_FIELDS, ...(Platform.OS === "ios" ? IOS_FIELDS : ANDROID_FIELDS)];
    const people = await Contact.getAllDetails(fields, { sortOrder: ContactsSortOrder.GivenName });
    return people.map(listFieldValues);
  },
};
