import type { InteractionKind } from "@kithline/domain/timeline/entry";

// Every person, company and place here is invented.

export const SAMPLE_NAMES = `Ben Adler, Bianca Rossi, Luis Ortega, Marcus Bell, Yuki Sato,
  Sofia Marino, Zoë Dubois, Kwame Mensah, Hannah Weiss, Rafael Costa, Mei Tanaka, Noor Rahman,
  Callum Fraser, Amara Diallo, Jonas Berg, Elif Demir, Daniel Kim, Inês Carvalho, Arjun Mehta,
  Freya Holm, Mateo Álvarez, Grace Whitfield, Piotr Zieliński, Leila Farouk, Owen Price,
  Chiara Conti, Samuel Adeyemi, Astrid Nyberg, Victor Laurent, Thandi Nkosi, Hugo Brandt,
  Nadia Petrova, Ethan Brooks, Linh Pham, Isaac Rosen, Carmen Vidal, Felix Wagner, Ruth Osei,
  Dev Kapoor, Maeve Doyle, Anton Novak, Salma Idris, Theo Marsh, Wanjiru Kamau`.split(/,\s+/);

export const SAMPLE_TITLES = [
  "Founder",
  "COO",
  "Design Director",
  "Partner",
  "Head of Research",
  "Product Manager",
  "Community Lead",
  "Engineering Manager",
];

export const SAMPLE_COMPANIES = [
  "Studio Nove",
  "Makers Guild",
  "Quarry Labs",
  "Alder Health",
  "Paperkite",
  "Lantern Ventures",
  "Saltmarsh",
  "Orbit Freight",
  "Fernway",
];

export const SAMPLE_GATHERINGS = [
  { place: "Harbour Mixer", daysAgo: 4, personCount: 2 },
  { place: "Product Leaders Dinner", daysAgo: 52, personCount: 3 },
  { place: "Builders Breakfast", daysAgo: 120, personCount: 3 },
  { place: "Design Week", daysAgo: 205, personCount: 4 },
  { place: "Founders Summit", daysAgo: 299, personCount: 3 },
  { place: "Founders Summit", daysAgo: 300, personCount: 4 },
  { place: "Research Forum", daysAgo: 365, personCount: 1 },
  { place: "Data Council", daysAgo: 470, personCount: 4 },
  { place: "Makers Meetup", daysAgo: 600, personCount: 3 },
  { place: "Alumni Evening", daysAgo: 728, personCount: 3 },
];

export const SAMPLE_NOTES = [
  "Prefers a call to a long email.",
  "Training for a half marathon. Ask how it went.",
  "Knows everyone in health research.",
  "Moving to Lisbon in the spring.",
  "",
  "",
];

export const SAMPLE_ENTRIES: readonly (readonly [InteractionKind, string])[] = [
  ["call", "Went through next quarter's plans."],
  ["call", "Budget is approved. Legal review comes next."],
  ["call", "Asked for advice on a first sales hire."],
  ["call", "Quick catch-up between flights."],
  ["call", ""],
  ["meeting", "Lunch near their office. Interested in a joint workshop."],
  ["meeting", "Demo for their team. Many questions about exports."],
  ["meeting", "Walk and talk about pricing."],
  ["meeting", "Coffee. Thinking of starting something new."],
  ["email", "Sent the case study and our rates."],
  ["email", "Introduced them to our research lead."],
  ["email", "Shared my slides."],
  ["email", "Feedback on their launch post."],
  ["message", "Congratulated them on the funding round."],
  ["message", "Swapped reading lists."],
  ["message", "Agreed to meet at the next meetup."],
  ["note", "Would be a good panel speaker."],
  ["note", "Their contract comes up for renewal in the autumn."],
];
