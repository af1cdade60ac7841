import { foldText } from "../text";
import type { ContactField } from "./field-value";

/** `other` keeps a column in the notes under its heading, and `skip` leaves it out. */
export type ColumnTarget = ContactField | "other" | "skip";

// Tested in order against a heading in lower case, without accents, digits, spaces or punctuation.
const HEADING_PATTERNS: [ColumnTarget, RegExp][] = [
  ["skip", /^(e?mail|phone|website|address|organization|relation|event|im)(type|label)$/],
  ["skip", /^(emaildisplayname|photo|priority|private|sensitivity|initials|fileas)$/],
  ["name", /^(full|contact|display|person|attendee|guest|lead|customer|client)?name$/],
  [
    "name",
    /^(person|contactperson|nom|nomcomplet|nombre|nombrecompleto|nome|naam|氏名|名前|姓名)$/,
  ],
  ["givenName", /^(first|firstname|givenname|forename|vorname|prenom|voornaam|名)$/],
  ["middleName", /^(middle|middlename|additionalname)$/],
  ["familyName", /^(last|lastname|familyname|surname|nachname|apellidos?|cognome|achternaam|姓)$/],
  ["title", /^((job|organi[sz]ation)?title|position|role|jobrole|job|designation|fonction|cargo)$/],
  ["company", /^((company|organi[sz]ation|business)(name)?|org|employer|firma?|accountname)$/],
  ["company", /^(unternehmen|societe|entreprise|empresa|azienda|bedrijf|会社名?|公司)$/],
  [
    "email",
    /^(work|home|personal|business|primary|secondary|other|contact)?e?mail(s|address|value)?$/,
  ],
  ["email", /^(emailadresse|adresseemail|courriel|correo|correoelectronico)$/],
  [
    "phone",
    /^(work|home|personal|business|primary|other|contact|office|direct|car|companymain)?(mobile|cell|(mobile|cell|tele)?phones?|tel)(number|no|value)?$/,
  ],
  ["phone", /^(contactnumber|whatsapp|telefon[oe]?|telefoon|handy|mobil|portable|movil)$/],
  ["link", /^(url|links?|web|(personal)?web(site|page)(value|url)?|homepage|profile(url|link))$/],
  ["link", /^(linkedin|twitter|instagram|facebook)(profile)?(url|link)?$/],
  [
    "connectedAt",
    /^(connected(on|at|since|date)?|connectiondate|date(met|added|connected)?|meton|datum|fecha)$/,
  ],
  ["place", /^(wherewemet|wheremet|metat|event)$/],
  ["bio", /^bio$/],
  ["notes", /^(notes?|comments?|remarks?|notiz|notizen|notas)$/],
  ["other", /^(birthday|anniversary|nickname|gender|labels|categories|groupmembership|spouse)$/],
  ["other", /^((name)?(prefix|suffix)|(organization)?department|phonetic.*|address.*)$/],
  ["other", /^(business|home|other)?(street|city|state|postalcode|country|countryregion|fax)$/],
];

const MAX_HEADING_LENGTH = 60;

export function simplifyHeading(heading: string): string {
  return foldText(heading).replace(/[^a-z\u3040-\u9fff]/g, "");
}

/** Returns `undefined` for a heading that we don't know. */
export function recognizeHeading(heading: string): ColumnTarget | undefined {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  const simpleHeading = simplifyHeading(heading);
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(simpleHeading))?.[0];
}
